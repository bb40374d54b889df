import { type ReactNode, useState } from "react";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import type { IconName } from "../../components/Icon";

interface ConfirmedButtonProps {
  /** Also the dialog's question. */
  label: string;
  icon: IconName;
  kind?: "danger";
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

export function ConfirmedButton({ label, icon, kind, ...dialog }: ConfirmedButtonProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label={label} icon={icon} kind={kind} onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog {...dialog} title={`${label}?`} onClose={() => setAsking(false)} />}
    </>
  );
}
