import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Message } from "../../components/Message";
import { layout } from "../../components/theme";
import type { Kind } from "../../models/profile";
import { addSamples } from "../../state/profiles";
import { useAppDispatch } from "../../state/store";
import { QuickCalculation } from "../quick/QuickCalculation";
import { EDITOR_OF, useAppNavigation } from "../routes";

export function AddSamplesButton(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Button icon="Sparkles" label="Add sample profiles" onPress={() => dispatch(addSamples())} />
  );
}

/** The empty state of anything that needs a profile of this kind. */
export function GetStarted({ kind }: { kind: Kind }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Message
      icon={kind === "attacker" ? "Swords" : "Shield"}
      title={`No ${kind}s yet`}
      text="Enter a unit, import a roster from your list builder, or try the samples."
    >
      <View style={layout.wrap}>
        <Button
          grow
          kind="primary"
          icon="Plus"
          label="Create"
          onPress={() => navigation.navigate(EDITOR_OF[kind], {})}
        />
        <Button grow icon="Download" label="Import" onPress={() => navigation.navigate("Import")} />
      </View>
      <QuickCalculation />
      <AddSamplesButton />
    </Message>
  );
}
