import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Page, Screen } from "../../components/Page";
import { layout } from "../../components/theme";
import { isAttacker, kindOf } from "../../models/profile";
import { succeeded } from "../../state/notice";
import { duplicateProfile } from "../../state/profiles";
import { selectProfile } from "../../state/selectors";
import { loadUnit } from "../../state/simulationPicks";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { type ViewProps, EDITOR_OF } from "../routes";
import { AbilityList } from "./AbilityList";
import { DeleteDialog } from "./DeleteDialog";
import { ProfileDetails, StatLines } from "./ProfileStats";
import { ReachingRules } from "./ReachingRules";
import { UnitLinks } from "./UnitLinks";
import { WeaponList } from "./WeaponList";

export function ProfileView({ route, navigation }: ViewProps<"Profile">): ReactNode {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => selectProfile(state, id));
  const [deleting, setDeleting] = useState(false);

  useEffect(() => {
    if (!profile) navigation.goBack();
  }, [profile, navigation]);
  if (!profile) return null;
  const kind = kindOf(profile);

  const load = (): void => {
    dispatch(loadUnit(kind, id));
    navigation.popTo("Home", { screen: "Simulate" });
  };
  const duplicate = async (): Promise<void> => {
    const copyId = await dispatch(duplicateProfile(profile));
    if (!copyId) return;
    navigation.setParams({ id: copyId });
    dispatch(succeeded("Duplicated. This is the copy."));
  };

  return (
    <Screen
      header={<Header title={profile.name} onBack={navigation.goBack} />}
      footer={
        <View style={layout.wrap}>
          <Button
            icon="Pencil"
            label="Edit"
            onPress={() => navigation.navigate(EDITOR_OF[kind], { id })}
          />
          <Button grow kind="primary" icon="Dices" label={`Load as ${kind}`} onPress={load} />
        </View>
      }
    >
      {/* The key starts a copy or the other role at its top. */}
      <Page key={id}>
        <StatLines profile={profile} />
        {isAttacker(profile) && <WeaponList attacker={profile} />}
        <AbilityList profile={profile} />
        <ReachingRules profile={profile} />
        <UnitLinks profile={profile} onShow={(shown) => navigation.setParams({ id: shown })} />
        <ProfileDetails profile={profile} />
        <View style={layout.wrap}>
          <Button grow label="Duplicate" onPress={duplicate} />
          <Button grow kind="danger" label="Delete" onPress={() => setDeleting(true)} />
        </View>
      </Page>
      {deleting && <DeleteDialog profile={profile} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
