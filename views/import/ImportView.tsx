import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Message } from "../../components/Message";
import { Page, Screen } from "../../components/Page";
import { Progress } from "../../components/Progress";
import { layout } from "../../components/theme";
import { useAppSelector } from "../../state/store";
import { nameErrors } from "../../transfer/armies/choices";
import type { ViewProps } from "../routes";
import { ImportPreview, holdsProfiles } from "./ImportPreview";
import { RosterPreviews } from "./RosterPreviews";
import { useImport } from "./useImport";

const MESSAGES = {
  start: { icon: "Download", title: "Import profiles" },
  refused: { icon: "TriangleAlert", title: "Nothing was imported" },
  done: { icon: "CircleCheck", title: "Import finished" },
  undone: { icon: "Download", title: "Import undone" },
} as const;

export function ImportView({ navigation, route }: ViewProps<"Import">): ReactNode {
  const library = useAppSelector((state) => state.library);
  const { step, busy, choose, change, confirm } = useImport(route.params?.uri);
  const isPreview = step.name === "preview";
  const errors = isPreview ? nameErrors(step.armies, step.file, library) : [];
  const canConfirm = isPreview && (holdsProfiles(step.file) || step.armies.length > 0);

  const footer = busy ? (
    <Progress {...busy} />
  ) : canConfirm ? (
    <View style={layout.wrap}>
      <Button grow label="Other file" onPress={choose} />
      <Button
        grow
        kind="primary"
        label="Confirm import"
        disabled={errors.some(Boolean)}
        onPress={() => confirm(step)}
      />
    </View>
  ) : step.name === "done" || step.name === "undone" ? (
    <View style={layout.wrap}>
      <Button grow label={step.ofRosters ? "Next roster" : "Other file"} onPress={choose} />
      <Button grow kind="primary" label="Done" onPress={navigation.goBack} />
    </View>
  ) : (
    <Button kind="primary" label="Choose a file" onPress={choose} />
  );

  return (
    <Screen header={<Header title="Import" onBack={navigation.goBack} />} footer={footer}>
      {isPreview ? (
        <ImportPreview
          key={step.pick}
          {...step}
          onChoose={(onDuplicate) => change({ onDuplicate })}
        >
          <RosterPreviews file={step.file} choices={step} errors={errors} onChange={change} />
        </ImportPreview>
      ) : (
        <Page>
          <Message {...MESSAGES[step.name]} text={step.text} />
        </Page>
      )}
    </Screen>
  );
}
