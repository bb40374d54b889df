import type { ReactNode } from "react";
import { ListRow } from "../../components/Rows";
import { SwipeToDelete } from "../../components/SwipeToDelete";
import { Text } from "../../components/Text";
import type { Profile } from "../../models/profile";
import { formatPoints, profileLine } from "../../utils/statLines";

interface ProfileRowProps {
  profile: Profile;
  /** Whom it leads or is led by. */
  note?: string;
  onOpen: (profile: Profile) => void;
  onDelete: (profile: Profile) => void;
}

export function ProfileRow({ profile, note, onOpen, onDelete }: ProfileRowProps): ReactNode {
  const askToDelete = (): void => onDelete(profile);
  return (
    <SwipeToDelete onDelete={askToDelete}>
      {(swiping) => (
        <ListRow
          title={profile.name}
          subtitle={profileLine(profile)}
          note={note}
          onPress={() => swiping || onOpen(profile)}
          onDelete={askToDelete}
        >
          <Text tone="muted">{formatPoints(profile.points)}</Text>
        </ListRow>
      )}
    </SwipeToDelete>
  );
}
