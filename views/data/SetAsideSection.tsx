import type { ReactNode } from "react";
import { Group, Section } from "../../components/Group";
import { StatRow } from "../../components/Rows";
import { discardSetAside } from "../../state/profiles";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { counted } from "../../utils/format";
import { ConfirmedButton } from "./ConfirmedButton";

const MOST_NAMED = 20;

/** The stored profiles that were too damaged to load, if there are any. */
export function SetAsideSection(): ReactNode {
  const dispatch = useAppDispatch();
  const rows = useAppSelector((state) => state.setAside);
  if (rows.length === 0) return null;
  const unnamed = rows.length - MOST_NAMED;
  return (
    <Section
      title="Set aside"
      note="Damaged profiles can’t be used, but are kept until you discard them. An export holds what is left of them, in set-aside.txt."
    >
      <Group>
        {rows.slice(0, MOST_NAMED).map(({ id, name, kind }) => (
          <StatRow key={id} label={name} value={kind[0].toUpperCase() + kind.slice(1)} />
        ))}
        {unnamed > 0 && <StatRow label={counted(unnamed, "other profile")} value="" />}
      </Group>
      <ConfirmedButton
        kind="danger"
        icon="Trash"
        label={`Discard ${counted(rows.length, "damaged profile")}`}
        message="Export first to keep what is left. This can’t be undone."
        confirmLabel="Discard"
        onConfirm={() => dispatch(discardSetAside(rows.map(({ id }) => id)))}
      />
    </Section>
  );
}
