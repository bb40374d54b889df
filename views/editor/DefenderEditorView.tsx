import { type ReactNode, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { Page } from "../../components/Page";
import { layout } from "../../components/theme";
import { selectDefendersById, selectProfile } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import type { ViewProps } from "../routes";
import { Abilities } from "./Abilities";
import { Editor } from "./Editor";
import { StatFields } from "./StatFields";
import { StatLines } from "./StatLines";
import { ArmyFold, UnitFields } from "./UnitFields";
import { FormLabels } from "./fields";
import { defenderValues } from "./formValues";
import { FormRules } from "./rules/FormRules";
import { SAVE_STATS } from "./unitStats";

export function DefenderEditorView({ route }: ViewProps<"DefenderEditor">): ReactNode {
  const { id, otherRoleOf, ability } = route.params;
  const stored = useAppSelector((state) => selectDefendersById(state).get(id ?? ""));
  const other = useAppSelector((state) => selectProfile(state, otherRoleOf ?? ""));
  const page = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  return (
    <Editor
      kind="defender"
      params={route.params}
      initialValues={() => defenderValues(stored, other)}
      contentTop={top}
      scrollTo={(y) => page.current?.scrollTo({ y })}
    >
      <Page ref={page}>
        <View ref={top} collapsable={false} style={layout.sections}>
          <UnitFields next="save" />
          <StatFields stats={SAVE_STATS} />
          <FormRules name="defences" site="defender" />
          <FormLabels
            name="keywords"
            label="Keywords"
            placeholder="INFANTRY, VEHICLE…"
            autoCapitalize="characters"
          />
          <FormLabels name="tags" label="Tags" placeholder="Elite, screen…" />
          <ArmyFold />
          <StatLines />
          <Abilities kind="defender" wanted={ability} />
        </View>
      </Page>
    </Editor>
  );
}
