import type { ReactNode } from "react";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import type { Profile } from "../../models/profile";
import { deleteProfile } from "../../state/profiles";
import { useAppDispatch } from "../../state/store";

export function DeleteDialog({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      title={`Delete ${profile.name}?`}
      message="It also leaves the current simulation and game. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={() => dispatch(deleteProfile(profile))}
      onClose={onClose}
    />
  );
}
