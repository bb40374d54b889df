import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { forcesIn } from "../../analysis/game/forces";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { GroupedList } from "../../components/GroupedList";
import { LiveText } from "../../components/LiveText";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { unitsOf } from "../../models/army";
import type { Force } from "../../models/game";
import { useAppSelector } from "../../state/store";

interface NewGameProps {
  onStart: (mine: Force | null, theirs: Force | null, mirror?: boolean) => void;
}

/** A sheet's content: asks for the player's army, then the other one. Nothing changes before that. */
export function NewGame({ onStart }: NewGameProps): ReactNode {
  const choices = forcesIn(useAppSelector((state) => state.library));
  const [mine, setMine] = useState<Force | null>();
  const choose = (force: Force | null): void =>
    mine === undefined ? setMine(force) : onStart(mine, force);
  const isMine = ({ by, name }: Force): boolean => by === mine?.by && name === mine.name;
  return (
    <>
      <View style={layout.gutter}>
        <LiveText size="title" bold tone={mine === undefined ? "mine" : "theirs"}>
          {mine === undefined ? "Which army is yours?" : "And which is theirs?"}
        </LiveText>
        <Text tone="muted">This clears the last game. Your profiles stay.</Text>
      </View>
      <GroupedList
        items={choices}
        renderRow={({ force, about }) => (
          <ListRow title={force.name} subtitle={about} onPress={() => choose(force)}>
            {isMine(force) && (
              <Text bold tone="mine">
                Yours
              </Text>
            )}
          </ListRow>
        )}
      />
      {mine === null && (
        <View style={layout.gutter}>
          <Button label="Mirror match" onPress={() => onStart(null, null, true)} />
        </View>
      )}
      <View style={[layout.gutter, layout.columns, layout.footer]}>
        <Button
          grow
          label="Back"
          disabled={mine === undefined}
          onPress={() => setMine(undefined)}
        />
        <Button grow label="Skip" onPress={() => choose(null)} />
      </View>
    </>
  );
}

/** For a player without armies or tags. */
export function PlainNewGame({
  onStart,
  onClose,
}: NewGameProps & { onClose: () => void }): ReactNode {
  const library = useAppSelector((state) => state.library);
  const canMirror = library.attackers.some(({ id }) => unitsOf(library).partOf(id)?.defender);
  const mirror = { label: "Start a mirror match", onConfirm: () => onStart(null, null, true) };
  return (
    <ConfirmDialog
      title="Start a new game?"
      message="This clears the picks, modifiers, casualties and added keywords. Your profiles stay."
      confirmLabel="Clear and start"
      onConfirm={() => onStart(null, null)}
      alternative={canMirror ? mirror : undefined}
      onClose={onClose}
    />
  );
}
