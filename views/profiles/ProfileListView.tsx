import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactNode, useCallback, useState } from "react";
import { Platform, View } from "react-native";
import { IconButton } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { Page, Screen } from "../../components/Page";
import { TagFilter } from "../../components/TagFilter";
import { SearchField } from "../../components/TextField";
import { layout } from "../../components/theme";
import type { Kind, Profile } from "../../models/profile";
import { HomeHeader } from "../HomeHeader";
import { EDITOR_OF, useAppNavigation } from "../routes";
import { DeleteDialog } from "./DeleteDialog";
import { GetStarted } from "./GetStarted";
import { ProfileRow } from "./ProfileRow";
import { NO_MATCH, useProfileSearch } from "./useProfileSearch";

export function ProfileListView({ kind }: { kind: Kind }): ReactNode {
  const navigation = useAppNavigation();
  const [tag, setTag] = useState<string | null>(null);
  const [doomed, setDoomed] = useState<Profile | null>(null);
  const { all, found, tags, query, field } = useProfileSearch(kind, tag);
  // A browser gives a covered screen no size, and FlashList would then draw every row to fill it.
  const hidden = !useIsFocused() && Platform.OS === "web";
  const open = useCallback(
    ({ id }: Profile) => navigation.navigate("Profile", { id }),
    [navigation],
  );
  const renderRow = useCallback(
    (profile: Profile) => <ProfileRow profile={profile} onOpen={open} onDelete={setDoomed} />,
    [open],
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
              <IconButton
                kind="plain"
                icon="Download"
                label="Import"
                onPress={() => navigation.navigate("Import")}
              />
              <IconButton
                kind="primary"
                icon="Plus"
                label={`New ${kind}`}
                onPress={() => navigation.navigate(EDITOR_OF[kind], {})}
              />
            </View>
            <TagFilter tags={tags} chosen={tag} onChange={setTag} query={query} />
          </View>
          <Activity mode={hidden ? "hidden" : "visible"}>
            <GroupedList
              items={found}
              renderRow={renderRow}
              scrollKey={`${tag} ${query}`}
              emptyText={NO_MATCH}
            />
          </Activity>
        </>
      )}
      {doomed && <DeleteDialog profile={doomed} onClose={() => setDoomed(null)} />}
    </Screen>
  );
}
