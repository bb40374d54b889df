import type { ReactNode } from "react";
import { Sheet } from "../../components/Sheet";
import type { Kind } from "../../models/profile";
import { selectPicks } from "../../state/simulationSelectors";
import { useAppSelector } from "../../state/store";
import { useLatest } from "../../state/useLatest";
import { Chooser } from "./Chooser";
import { UnitSettings } from "./UnitSettings";

/** One side's list, or with `id` the settings of one of its picks. */
export interface Picking {
  kind: Kind;
  id?: string;
  /** Whether Done goes back to the list. */
  fromList?: boolean;
}

interface PicksSheetProps {
  kind: Kind;
  picking: Picking | null;
  onChange: (picking: Picking | null) => void;
}

const TITLES = { attacker: "Attackers", defender: "Defenders" };

export function PicksSheet({ kind, picking, onChange }: PicksSheetProps): ReactNode {
  const open = picking?.kind === kind;
  const current = useAppSelector((state) =>
    open ? (selectPicks(state, kind).find(({ id }) => id === picking.id) ?? null) : undefined,
  );
  // The sheet keeps its content while it slides away.
  const pick = useLatest(current);
  const close = (): void => onChange(null);
  return (
    <Sheet title={pick?.name ?? TITLES[kind]} open={open} onClose={close}>
      <Chooser kind={kind} onAdjust={(id) => onChange({ kind, id, fromList: true })} onDone={close}>
        {pick && (
          <UnitSettings
            key={pick.id}
            pick={pick}
            onCopied={(id) => onChange({ ...picking, kind, id })}
            onDone={() => onChange(picking?.fromList ? { kind } : null)}
          />
        )}
      </Chooser>
    </Sheet>
  );
}
