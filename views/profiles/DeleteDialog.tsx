import type { ReactNode } from "react";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { rulesOf } from "../../models/army/rulePlans";
import { nameKey } from "../../models/names";
import { type Profile, kindOf } from "../../models/profile";
import { deleteProfile } from "../../state/profiles";
import { selectOtherRole } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";

const CONSEQUENCE = "It also leaves the current simulation and game. This can’t be undone.";

interface DeleteDialogProps {
  profile: Profile;
  onClose: () => void;
}

export function DeleteDialog({ profile, onClose }: DeleteDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const other = useAppSelector((state) => selectOtherRole(state, profile));
  const stays = other ? ` The ${kindOf(other)} of this name stays, unless you delete both.` : "";
  const gives = useAppSelector(({ library }) =>
    rulesOf(library, profile.army).some(
      ({ bearer }) => nameKey(bearer ?? "") === nameKey(profile.name),
    ),
  );
  const gifts = gives ? " The army rules that it gives go with the unit." : "";
  return (
    <ConfirmDialog
      title={`Delete ${profile.name}?`}
      message={CONSEQUENCE + stays + gifts}
      confirmLabel={other ? `Delete ${kindOf(profile)}` : "Delete"}
      onConfirm={() => dispatch(deleteProfile(profile))}
      alternative={
        other && { label: "Delete both", onConfirm: () => dispatch(deleteProfile(profile, other)) }
      }
      onClose={onClose}
    />
  );
}
