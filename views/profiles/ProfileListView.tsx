import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { type ListEntry, groupByArmy, isHeading } from "../../analysis/armyLists";
import { GroupedList } from "../../components/GroupedList";
import { Page, Screen } from "../../components/Page";
import { TagFilter } from "../../components/TagFilter";
import { SearchField } from "../../components/TextField";
import { layout } from "../../components/theme";
import type { Army } from "../../models/army";
import type { Kind, Profile } from "../../models/profile";
import { selectAttachmentNotes } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import { HomeHeader } from "../HomeHeader";
import { useAppNavigation } from "../routes";
import { AddButtons } from "./AddButtons";
import { ArmyRow } from "./ArmyRow";
import { ArmySheet } from "./ArmySheet";
import { DeleteDialog } from "./DeleteDialog";
import { GetStarted } from "./GetStarted";
import { ProfileRow } from "./ProfileRow";
import { useArmies } from "./useArmies";
import { NO_MATCH, useProfileSearch } from "./useProfileSearch";

export function ProfileListView({ kind }: { kind: Kind }): ReactNode {
  const navigation = useAppNavigation();
  const [tag, setTag] = useState<string | null>(null);
  const [doomed, setDoomed] = useState<Profile | null>(null);
  const { all, found, tags, query, field } = useProfileSearch(kind, tag);
  const { armies, folds } = useArmies(query, tag);
  const notes = useAppSelector(selectAttachmentNotes);
  const entries = groupByArmy(found, armies, folds);
  // The army outlasts `open`, so that the sheet keeps its content while it slides away.
  const [options, setOptions] = useState<{ army?: Army; open: boolean }>({ open: false });
  const showOptions = (army: Army): void => setOptions({ army, open: true });
  // A browser gives a covered screen no size, and FlashList would then draw every row to fill it.
  const hidden = !useIsFocused() && Platform.OS === "web";
  const open = ({ id }: Profile): void => navigation.navigate("Profile", { id });
  const setQuery = field.onChangeText;
  // A search or a tag could hide what is added, as if it had not been saved.
  const showAll = (): void => {
    setQuery("");
    setTag(null);
  };
  const renderRow = (entry: ListEntry): ReactNode =>
    isHeading(entry) ? (
      <ArmyRow {...entry} onOptions={showOptions} />
    ) : (
      <ProfileRow profile={entry} note={notes.get(entry.id)} onOpen={open} onDelete={setDoomed} />
    );

  return (
    <Screen inTab header={<HomeHeader title={kind === "attacker" ? "Attackers" : "Defenders"} />}>
      {all.length === 0 ? (
        <Page>
          <GetStarted kind={kind} />
        </Page>
      ) : (
        <>
          <View style={[layout.gutter, layout.stack]}>
            <View style={layout.columns}>
              <SearchField {...field} />
              <AddButtons kind={kind} onAdd={showAll} />
            </View>
            <TagFilter tags={tags} chosen={tag} onChange={setTag} query={query} />
          </View>
          <Activity mode={hidden ? "hidden" : "visible"}>
            <GroupedList
              items={entries}
              isHeading={isHeading}
              renderRow={renderRow}
              scrollKey={`${tag} ${query}`}
              emptyText={NO_MATCH}
            />
          </Activity>
        </>
      )}
      <ArmySheet {...options} onClose={() => setOptions({ ...options, open: false })} />
      {doomed && <DeleteDialog profile={doomed} onClose={() => setDoomed(null)} />}
    </Screen>
  );
}
