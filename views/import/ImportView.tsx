import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Message } from "../../components/Message";
import { Page, Screen } from "../../components/Page";
import { Progress } from "../../components/Progress";
import { layout } from "../../components/theme";
import { type PickedImport, pickImport } from "../../state/data";
import { importProfiles } from "../../state/profiles";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { type Matches, type OnDuplicate, findMatches } from "../../transfer/merge";
import { counted, formatCount, messageOf } from "../../utils/format";
import type { ViewProps } from "../routes";
import { ImportPreview, holdsProfiles } from "./ImportPreview";

type Preview = { name: "preview"; file: PickedImport; matches: Matches };
type Step = Preview | { name: "start" | "refused" | "done"; text: string };

const START: Step = {
  name: "start",
  text: "Choose a JSON file, or a ZIP of JSON files, of up to 10 MB. You see what it holds before anything is added.",
};

const MESSAGES = {
  start: { icon: "Download", title: "Import profiles" },
  refused: { icon: "TriangleAlert", title: "Nothing was imported" },
  done: { icon: "CircleCheck", title: "Import finished" },
} as const;

function report({ file, matches }: Preview, written: number): string {
  // An earlier write that was still under way may have taken some of the new names.
  const added = Math.min(matches.fresh, written);
  const replaced = written - added;
  const skipped = matches.fresh + matches.stored.length + file.repeats - written;
  return [
    `${formatCount(added)} added`,
    replaced > 0 && `${formatCount(replaced)} replaced`,
    skipped > 0 && `${counted(skipped, "duplicate")} skipped`,
    file.invalid.length > 0 && `${formatCount(file.invalid.length)} invalid`,
  ]
    .filter(Boolean)
    .join(", ");
}

export function ImportView({ navigation }: ViewProps<"Import">): ReactNode {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const [step, setStep] = useState<Step>(START);
  const [onDuplicate, setOnDuplicate] = useState<OnDuplicate>("skip");
  const [busy, setBusy] = useState<{ label: string; share: number } | null>(null);
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  const choose = async (): Promise<void> => {
    try {
      const file = await pickImport(library, (share) => setBusy({ label: "Reading", share }));
      if (!file) return;
      setOnDuplicate("skip");
      setStep({ name: "preview", file, matches: findMatches(file, library) });
    } catch (error) {
      setStep({ name: "refused", text: messageOf(error) });
    } finally {
      setBusy(null);
    }
  };
  const confirm = async (preview: Preview): Promise<void> => {
    const showProgress = (share: number): void => setBusy({ label: "Saving", share });
    showProgress(0);
    const written = await dispatch(
      importProfiles(preview.file, onDuplicate, showProgress, () => hasLeft.current),
    );
    setBusy(null);
    if (written !== null) setStep({ name: "done", text: report(preview, written) });
  };

  const canConfirm = step.name === "preview" && holdsProfiles(step.file);
  const footer = busy ? (
    <Progress {...busy} />
  ) : canConfirm || step.name === "done" ? (
    <View style={layout.wrap}>
      <Button grow label="Other file" onPress={choose} />
      {canConfirm ? (
        <Button grow kind="primary" label="Confirm import" onPress={() => confirm(step)} />
      ) : (
        <Button grow kind="primary" label="Done" onPress={navigation.goBack} />
      )}
    </View>
  ) : (
    <Button kind="primary" label="Choose a file" onPress={choose} />
  );

  return (
    <Screen header={<Header title="Import" onBack={navigation.goBack} />} footer={footer}>
      {step.name === "preview" ? (
        <ImportPreview {...step} onDuplicate={onDuplicate} onChoose={setOnDuplicate} />
      ) : (
        <Page>
          <Message {...MESSAGES[step.name]} text={step.text} />
        </Page>
      )}
    </Screen>
  );
}
