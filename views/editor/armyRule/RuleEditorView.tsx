import { type ReactNode, useEffect, useRef, useState } from "react";
import { type FieldValues, FormProvider, useForm } from "react-hook-form";
import { type ScrollView, View } from "react-native";
import { Button } from "../../../components/Button";
import { Header } from "../../../components/Header";
import { Page, Screen } from "../../../components/Page";
import { layout } from "../../../components/theme";
import type { ArmyRule } from "../../../models/army/armyRule";
import { rulesOf } from "../../../models/army/rulePlans";
import { saveRule } from "../../../state/armies";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import type { ViewProps } from "../../routes";
import { ErrorAnchors } from "../ErrorAnchor";
import { FormGuard } from "../FormGuard";
import { FormText } from "../fields";
import { useErrorScroll } from "../useErrorScroll";
import { RuleEffects } from "./RuleEffects";
import { RuleUnits } from "./RuleUnits";
import { ruleFingerprint, ruleResolver, ruleValues } from "./ruleValues";

export function RuleEditorView({ route, navigation }: ViewProps<"RuleEditor">): ReactNode {
  const { army, rule: stored } = route.params;
  const dispatch = useAppDispatch();
  const rules = useAppSelector((state) => rulesOf(state.library, army));
  const [resolver] = useState(() => ruleResolver(rules, stored));
  const [defaultValues] = useState((): FieldValues => ruleValues(stored));
  const form = useForm({ resolver, defaultValues, shouldFocusError: false });
  const [saved, setSaved] = useState(false);
  const page = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const { anchors, showFirst } = useErrorScroll(top, (y) => page.current?.scrollTo({ y }));

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);
  const store = async (rule: ArmyRule): Promise<void> =>
    setSaved((await dispatch(saveRule(army, rule, stored))) !== null);
  const save = (): Promise<unknown> => form.handleSubmit(store, () => showFirst())();

  const header = (
    <Header title={stored ? "Edit army rule" : "New army rule"} onBack={navigation.goBack}>
      <Button kind="primary" label="Save" disabled={saved} onPress={save} />
    </Header>
  );
  return (
    <Screen header={header}>
      <FormProvider {...form}>
        <ErrorAnchors value={anchors}>
          <Page ref={page}>
            <View ref={top} collapsable={false} style={layout.sections}>
              <FormText name="name" label="Rule name" next="text" autoFocus={!stored} />
              <RuleEffects />
              <RuleUnits army={army} />
            </View>
          </Page>
        </ErrorAnchors>
        <FormGuard fingerprint={ruleFingerprint} saved={saved} startsChanged={false} />
      </FormProvider>
    </Screen>
  );
}
