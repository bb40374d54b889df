import { type ReactNode, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { Section } from "../../components/Group";
import { Page } from "../../components/Page";
import { layout } from "../../components/theme";
import { defenderSchema } from "../../models/profile";
import { selectDefendersById } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import { ruleTitle } from "../../utils/ruleWording";
import { DEFENCES } from "../../utils/statLines";
import type { ViewProps } from "../routes";
import { Editor } from "./Editor";
import { FormFlag, FormLabels, FormText, UnitFields } from "./fields";

const STARTING_STATS = { name: "New", models: 1, toughness: 4, save: 3, woundsPerModel: 1 };

export function DefenderEditorView({ route }: ViewProps<"DefenderEditor">): ReactNode {
  const { id } = route.params;
  const stored = useAppSelector((state) => selectDefendersById(state).get(id ?? ""));
  const defender = stored ?? { ...defenderSchema.parse(STARTING_STATS), name: "" };
  const page = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  return (
    <Editor
      kind="defender"
      id={id}
      initialValues={{
        ...defender,
        tags: [...defender.tags, ""],
        keywords: [...defender.keywords, ""],
      }}
      contentTop={top}
      scrollTo={(y) => page.current?.scrollTo({ y })}
    >
      <Page ref={page}>
        <View ref={top} collapsable={false} style={layout.sections}>
          <UnitFields />
          <View style={layout.wrap}>
            <FormText name="woundsPerModel" label="Wounds per model" keyboard="number" />
            <FormText name="save" label="Save (7 for none)" keyboard="number" />
          </View>
          <View style={layout.wrap}>
            <FormText
              name="invuln"
              label="Invulnerable save"
              keyboard="number"
              placeholder="None"
            />
            <FormText name="fnp" label="Feel No Pain" keyboard="number" placeholder="None" />
          </View>
          <Section title="Defences">
            <View style={layout.wrap}>
              {DEFENCES.map((rule) => (
                <FormFlag key={rule} name={rule} label={ruleTitle({ rule })} />
              ))}
            </View>
          </Section>
          <FormLabels
            name="keywords"
            label="Keywords"
            placeholder="INFANTRY, VEHICLE…"
            autoCapitalize="characters"
          />
          <FormLabels name="tags" label="Tags" placeholder="Army, role…" />
        </View>
      </Page>
    </Editor>
  );
}
