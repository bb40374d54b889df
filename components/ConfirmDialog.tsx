import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Text } from "./Text";
import { useIsCovered } from "./covered";
import { RADIUS, SPACE, layout, useTheme } from "./theme";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  /** A second way to go ahead. */
  alternative?: { label: string; onConfirm: () => unknown };
  /** Called on cancelling, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before something that can't be undone. It shows for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onClose } = props;
  const theme = useTheme();
  const isCovered = useIsCovered();
  const ways = [
    { label: confirmLabel, onConfirm },
    ...(props.alternative ? [props.alternative] : []),
  ];
  const confirm = (way: (typeof ways)[number]): void => {
    onClose();
    way.onConfirm();
  };
  return (
    <Modal
      transparent
      visible={!isCovered}
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[layout.fill, layout.centred, styles.scrim, { backgroundColor: theme.scrim }]}>
        <ScrollView
          style={[styles.panel, { backgroundColor: theme.page, borderColor: theme.line }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" size="title" bold>
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <View style={layout.wrap}>
            <Button grow label={cancelLabel} onPress={onClose} />
            {ways.map((way) => (
              <Button
                key={way.label}
                grow
                kind="danger"
                label={way.label}
                onPress={() => confirm(way)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { padding: SPACE.lg },
  panel: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 360,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.md,
  },
  content: { padding: SPACE.lg, gap: SPACE.md },
});
