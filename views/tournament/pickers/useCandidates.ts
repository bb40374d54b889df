import { useCallback, useMemo, useState } from "react";
import { sideOf } from "../../../models/game";
import type { Profile } from "../../../models/profile";
import type { Table } from "../../../analysis/game/table";
import { useTask } from "../../../state/useTask";
import { findProfiles } from "../../../utils/search";
import { type Candidates, type Question, candidatesOf, kindFor, ranked } from "../../../analysis/game/candidates";

interface Listed extends Candidates {
  /** The table as the sheet opened on it, so that no row moves under the finger. */
  opening: Table;
  tag: string | null;
  /** Whether the other pick is there to rank against. */
  canRank: boolean;
  /** Undefined while they are ranked. */
  rows?: Profile[];
}

export function useCandidates({ table, purpose, shooting }: Question, query: string): Listed {
  const kind = kindFor(purpose);
  const [opening] = useState(table);
  const [candidates] = useState(() => candidatesOf(table, kind));
  const { offered, outsiders, hasForce, recent, destroyed } = candidates;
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
      () => ranked({ table: opening, purpose, shooting }, pool, ranking),
      [opening, purpose, shooting, pool, ranking],
    ),
  );
  const listed = { ...candidates, opening, tag, canRank };
  if (!inOrder) return listed;

  const matches = new Set(findProfiles(pool, query, null));
  const withIds = (ids: string[]): Profile[] =>
    ids.flatMap((id) => pool.find((profile) => profile.id === id) ?? []);
  const first = [
    ...withIds(purpose === "focus fire" ? candidates.attacking : []),
    ...(ranking ? inOrder : withIds(recent)),
  ];
  const further = query.trim() ? findProfiles(outsiders, query, null) : [];
  const all = [...new Set([...first.filter((each) => matches.has(each)), ...matches, ...further])];
  const isGone = ({ id }: Profile): boolean => destroyed.has(id);
  return { ...listed, rows: [...all.filter((each) => !isGone(each)), ...all.filter(isGone)] };
}
