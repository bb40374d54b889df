import { type ReactNode, memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout, useTheme } from "../../components/theme";
import type { Profile } from "../../models/profile";
import { formatPoints, profileLine } from "../../utils/statLines";

interface ProfileRowProps {
  profile: Profile;
  onOpen: (profile: Profile) => void;
  onDelete: (profile: Profile) => void;
}

/** The row springs back as soon as it has asked, so a recycled row is never left open. */
export const ProfileRow = memo(function ProfileRow(props: ProfileRowProps): ReactNode {
  const { profile, onOpen, onDelete } = props;
  const theme = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the end of a swipe also counts as a press.
  const swiping = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={56}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete(profile);
      }}
      childrenContainerStyle={{ backgroundColor: theme.surface }}
      renderRightActions={() => (
        <View
          aria-hidden
          style={[layout.centred, styles.action, { backgroundColor: theme.dangerFill }]}
        >
          <Icon name="Trash" tone="onFill" />
        </View>
      )}
    >
      <ListRow
        title={profile.name}
        subtitle={profileLine(profile)}
        onPress={() => swiping.current || onOpen(profile)}
        onDelete={() => onDelete(profile)}
      >
        <Text tone="muted">{formatPoints(profile.points)}</Text>
      </ListRow>
    </Swipeable>
  );
});

const styles = StyleSheet.create({ action: { width: 88 } });
