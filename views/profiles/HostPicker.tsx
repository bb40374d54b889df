import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { hostsFor } from "../../analysis/attaching";
import { Button } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { type Part, unitsOf } from "../../models/army";
import type { Profile } from "../../models/profile";
import { attach } from "../../state/armies";
import { selectAttachmentNotes } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { findProfiles, sortedBy } from "../../utils/search";
import { formatPoints, profileLine } from "../../utils/statLines";

const SEARCH_FROM = 12;

/** A sheet's content: the units of its army that a leader can join, squads first. */
export function HostPicker({ leader, onDone }: { leader: Profile; onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const notes = useAppSelector(selectAttachmentNotes);
  const [query, setQuery] = useState("");
  const units = unitsOf(library);
  const host = units.hostOf(leader.id);
  const own = units.partOf(leader.id);
  const joinable = own ? hostsFor(library, own) : [];
  const hosts = sortedBy(joinable, ({ name, models }) => `${models > 1 ? 0 : 1}${name}`);
  const choose = (part: Part | null): void => {
    onDone();
    if (part !== host) void dispatch(attach(leader, part));
  };

  return (
    <>
      <View style={[layout.gutter, layout.stack]}>
        {host && <Button label={`Detach from ${host.name}`} onPress={() => choose(null)} />}
        {hosts.length >= SEARCH_FROM && (
          <View style={layout.columns}>
            <SearchField
              label="Search units"
              placeholder="Name or tag"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )}
      </View>
      <GroupedList
        items={findProfiles(hosts, query, null)}
        scrollKey={query}
        emptyText="Nothing matches."
        renderRow={(profile) => (
          <ListRow
            title={profile.name}
            subtitle={profileLine(profile)}
            note={notes.get(profile.id)}
            trailing={profile.id === host?.id ? "Check" : undefined}
            onPress={() => choose(units.partOf(profile.id) ?? null)}
          >
            <Text tone="muted">{formatPoints(profile.points)}</Text>
          </ListRow>
        )}
      />
    </>
  );
}
