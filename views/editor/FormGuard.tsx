import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { type FieldValues, useFormContext, useFormState, useWatch } from "react-hook-form";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { useAppNavigation } from "../routes";

interface FormGuardProps {
  /** Equal for values that would save the same. */
  fingerprint: (values: FieldValues) => string;
  saved: boolean;
  /** It opened with something that is stored nowhere else. */
  startsChanged: boolean;
}

/** Follows every key, so that the form need not: asks before changes are dropped, and keeps errors true. */
export function FormGuard({ fingerprint, saved, startsChanged }: FormGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const { trigger, getValues } = useFormContext();
  const { isSubmitted } = useFormState();
  useWatch();
  const current = fingerprint(getValues());
  const [initial] = useState(current);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove((startsChanged || current !== initial) && !saved, ({ data }) =>
    setLeaving(data.action),
  );
  // One field can put another right: Auto Hits the skill, or the army the name.
  useEffect(() => {
    if (isSubmitted && !saved) void trigger();
  }, [current, isSubmitted, saved, trigger]);

  return (
    leaving && (
      <ConfirmDialog
        title="Discard your changes?"
        message="They have not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
