import { useCallback, useMemo, useState } from "react";
import { type ListEntry, groupCandidates } from "../../../analysis/armyLists";
import {
  type Candidates,
  type Question,
  candidatesOf,
  isListed,
  kindFor,
  ranked,
  rowsOf,
} from "../../../analysis/game/candidates";
import { membersOf } from "../../../analysis/game/forces";
import type { Table } from "../../../analysis/game/table";
import { ledgerOf, otherSide, quickProfile, sideOf } from "../../../models/game";
import { useTask } from "../../../state/useTask";
import { findProfiles } from "../../../utils/search";
import { useArmies } from "../../profiles/useArmies";

interface Listed extends Candidates {
  /** The table as the sheet opened on it, so that no row moves under the finger. */
  opening: Table;
  tag: string | null;
  /** Whether the other pick is there to rank against. */
  canRank: boolean;
  /** Undefined while they are ranked. */
  rows?: readonly ListEntry[];
  /** Whether no heading says whose the unit is, and the player can't know. */
  namesArmy: (id: string) => boolean;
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
  const { armies, folds } = useArmies(query, tag);
  const listed =
    inOrder &&
    rowsOf(candidates, pool, leading, query).filter(
      ({ id }) =>
        query.trim() ||
        (withSpent && candidates.spent.has(id)) ||
        isListed({ table: opening, purpose, charging }, candidates, id),
    );
  const { game } = opening;
  const side = sideOf(game, kind);
  const quick = ledgerOf(game, side).quick.map((unit) => quickProfile(unit).id);
  const pinned = new Set([...leading, ...quick]);
  const enemies = membersOf(game.players[otherSide(side)].force, pool);
  // A ranking or a search puts the best first, whatever its army.
  const isOrdered = ranking !== null || query.trim() !== "";
  const rows =
    listed && !isOrdered ? groupCandidates(listed, { pinned, enemies }, armies, folds) : listed;
  const namesArmy = (id: string): boolean => !hasForce && (rows === listed || pinned.has(id));
  return { ...candidates, opening, tag, canRank, rows, namesArmy };
}
