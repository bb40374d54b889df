// Shared by Settings and the failure screens.
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Progress } from "../../components/Progress";
import { TOUCH_SIZE } from "../../components/theme";
import { deleteAllData, exportProfiles } from "../../state/data";
import { useAppDispatch } from "../../state/store";
import { ConfirmedButton } from "./ConfirmedButton";

export function ExportButton({
  label,
  disabled,
}: {
  label: string;
  disabled?: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const [share, setShare] = useState<number | null>(null);
  const run = async (): Promise<void> => {
    setShare(0);
    await dispatch(exportProfiles(setShare));
    setShare(null);
  };
  if (share === null)
    return <Button icon="Share" label={label} disabled={disabled} onPress={run} />;
  return (
    <View style={styles.inPlaceOfButton}>
      <Progress label="Exporting" share={share} />
    </View>
  );
}

export function DeleteAllButton(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ConfirmedButton
      kind="danger"
      icon="Trash"
      label="Delete all data"
      message="Every profile, setting and the current game will be deleted. This can’t be undone."
      confirmLabel="Delete everything"
      onConfirm={() => dispatch(deleteAllData())}
    />
  );
}

const styles = StyleSheet.create({
  inPlaceOfButton: { minHeight: TOUCH_SIZE, justifyContent: "center" },
});
