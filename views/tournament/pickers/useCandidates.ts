import { useCallback, useMemo, useState } from "react";
import {
  type Candidates,
  type Question,
  candidatesOf,
  isListed,
  kindFor,
  ranked,
  rowsOf,
} from "../../../analysis/game/candidates";
import type { Table } from "../../../analysis/game/table";
import { sideOf } from "../../../models/game";
import type { Profile } from "../../../models/profile";
import { useTask } from "../../../state/useTask";
import { findProfiles } from "../../../utils/search";

interface Listed extends Candidates {
  /** The table as the sheet opened on it, so that no row moves under the finger. */
  opening: Table;
  tag: string | null;
  /** Whether the other pick is there to rank against. */
  canRank: boolean;
  /** Undefined while they are ranked. */
  rows?: Profile[];
}

export function useCandidates(
  { table, purpose, charging }: Question,
  query: string,
  withSpent: boolean,
): Listed {
  const kind = kindFor(purpose);
  const [opening] = useState(table);
  const [candidates] = useState(() => candidatesOf(table, kind));
  const { offered, hasForce, recent } = candidates;
  const canRank = Boolean(kind === "attacker" ? opening.target : opening.attacker);
  const ranking = canRank ? table.game.ranking : null;
  const tag = hasForce ? null : table.game.players[sideOf(table.game, kind)].tag;
  const pool = useMemo(() => {
    if (tag === null) return offered;
    // Recent picks show whatever the tag.
    const tagged = new Set(findProfiles(offered, "", tag));
    return offered.filter((profile) => tagged.has(profile) || recent.includes(profile.id));
  }, [offered, tag, recent]);
  const inOrder = useTask(
    useCallback(
      () => ranked({ table: opening, purpose, charging }, pool, ranking),
      [opening, purpose, charging, pool, ranking],
    ),
  );
  const leading = [
    ...(purpose === "focus fire" ? candidates.attacking : []),
    ...(ranking ? (inOrder?.map(({ id }) => id) ?? []) : recent),
  ];
  const rows =
    inOrder &&
    rowsOf(candidates, pool, leading, query).filter(
      ({ id }) =>
        query.trim() ||
        (withSpent && candidates.spent.has(id)) ||
        isListed({ table: opening, purpose, charging }, candidates, id),
    );
  return { ...candidates, opening, tag, canRank, rows };
}
