// A game had one set of modifiers and no sides. Each now goes to its owner in the pair on the card.
import type { SQLiteDatabase } from "expo-sqlite";
import { nameKey } from "../../models/names";
import { type ProfileRow, parsed } from "../sql";
import { reshapePreference } from "./reshape";

type ByKind<T> = Record<"attacker" | "defender", T>;
type Carried = { count: number; models: number };

interface OldProfile {
  id: string;
  name: string;
  models: number;
  woundsPerModel: number;
  weapons: { id: string; kind: string; count: number | null }[];
}

interface OldUnit {
  models?: number;
  phase?: string;
  weapons?: Record<string, { enabled?: boolean; carried?: Carried } | undefined>;
}

interface OldGame {
  picked: ByKind<string | null>;
  recent: ByKind<string[]>;
  armyTag: ByKind<string | null>;
  situation: Record<string, unknown> & { boosts?: Record<string, string | number | boolean> };
  units: Record<string, OldUnit | undefined>;
  targets: Record<string, { woundsLost?: number; keywords?: string[] } | undefined>;
  quickStats: Pick<OldProfile, "models" | "woundsPerModel">;
}

const QUICK_ID = "quick-target";
const UNTOUCHED_QUICK_STATS =
  '{"toughness":4,"save":3,"invuln":null,"woundsPerModel":2,"models":5,"fnp":null}';

function newLedger() {
  const record = (): Record<string, unknown> => ({});
  const [phases, attacker, target, pairs, switches] = Array.from({ length: 5 }, record);
  return {
    quick: [] as object[],
    attachments: {},
    casualties: record(),
    corrections: record(),
    keywords: record(),
    turn: { phases, attacker, target, pairs, switches },
  };
}

type Ledger = ReturnType<typeof newLedger>;

/** `body` is its defender, whose wounds now count the casualties of both roles. */
function moveAttacker(old: OldGame, unit: OldProfile, body: OldProfile | undefined, to: Ledger) {
  const { models = unit.models, phase, weapons = {} } = old.units[unit.id] ?? {};
  const { id, models: size } = body ?? unit;
  const isPicked = unit.id === old.picked.attacker;
  const left = Math.min(models, unit.models);
  const standing = Math.ceil((size * left) / unit.models);
  if (standing < size) to.casualties[id] = [(size - standing) * (body?.woundsPerModel ?? 1)];

  for (const weapon of unit.weapons) {
    const { enabled, carried } = weapons[weapon.id] ?? {};
    if (enabled !== undefined) to.turn.switches[weapon.id] = enabled;
    // Weapons now fall with their carriers, but the card keeps the counts that it showed.
    if (!carried && !(isPicked && left < unit.models)) continue;
    const before = carried ?? { count: weapon.count ?? unit.models, models: unit.models };
    to.corrections[weapon.id] = {
      count: Math.min(before.count, Math.ceil(before.count / before.models) * left),
      models: Math.ceil((unit.models * standing) / size),
    };
  }

  const hasBothKinds = unit.weapons.some(({ kind }) => kind !== unit.weapons[0].kind);
  const usesStratagem = old.situation.grenade || old.situation.tankShock;
  if (phase || (isPicked && (hasBothKinds || usesStratagem))) {
    to.turn.phases[id] = phase ?? (hasBothKinds ? "shooting" : "all");
  }
}

function moveTarget(old: OldGame, { id, models, woundsPerModel }: OldProfile, to: Ledger): void {
  const { woundsLost, keywords } = old.targets[id] ?? {};
  if (woundsLost) to.casualties[id] = [Math.min(woundsLost, models * woundsPerModel - 1)];
  if (keywords) to.keywords[id] = keywords;
}

function modifiersOf({ situation }: OldGame) {
  const boosts = Object.entries(situation.boosts ?? {});
  const held = (flags: string[], effects: typeof boosts = []): object => {
    const ids = [...flags.filter((flag) => situation[flag]), ...effects.map((e) => e.join(":"))];
    return Object.fromEntries(ids.map((id) => [id, true]));
  };
  const penalties = boosts.filter(([, value]) => Number(value) < 0);
  const buffs = boosts.filter((boost) => !penalties.includes(boost));
  return {
    attacker: held(["grenade", "tankShock", "stationary", "charged"], buffs),
    target: held(["inCover"], penalties),
    pair: {
      modifiers: held(["halfRange", "cpSaveReroll"]),
      rerollWeaponId: situation.rerollWeaponId ?? null,
      cpAttackReroll: null,
    },
  };
}

function withSides(old: OldGame, profiles: ByKind<OldProfile[]>): object {
  const { picked, recent, armyTag, units, targets, quickStats } = old;
  const quickTarget = { ...quickStats, id: QUICK_ID, name: "Quick target", weapons: [] };
  const bodies = new Map(profiles.defender.map((each) => [nameKey(each.name), each]));
  const bodyOf = (attacker?: OldProfile) => attacker && bodies.get(nameKey(attacker.name));
  const unitId = (id: string): string =>
    bodyOf(profiles.attacker.find((each) => each.id === id))?.id ?? id;

  const attackers = profiles.attacker.filter(({ id }) => id in units || id === picked.attacker);
  const defenders = [...profiles.defender, quickTarget].filter(
    ({ id }) => id in targets || id === picked.defender,
  );
  // Namesakes that were both in play keep their separate casualties, as in a mirror match.
  const twoSided = attackers.some((each) => defenders.some((other) => other === bodyOf(each)));
  const ledgers = { mine: newLedger(), theirs: newLedger() };
  const { mine } = ledgers;
  const theirs = twoSided ? ledgers.theirs : mine;
  for (const each of attackers) moveAttacker(old, each, bodyOf(each), mine);
  for (const each of defenders) moveTarget(old, each, theirs);
  const quickWasUsed = defenders.includes(quickTarget) || recent.defender.includes(QUICK_ID);
  if (quickWasUsed || JSON.stringify(quickStats) !== UNTOUCHED_QUICK_STATS) {
    theirs.quick.push({ id: QUICK_ID, record: { name: quickTarget.name, ...quickStats } });
  }

  const [inHand, target] = [picked.attacker && unitId(picked.attacker), picked.defender];
  const modifiers = modifiersOf(old);
  if (inHand) mine.turn.attacker[inHand] = modifiers.attacker;
  if (target) theirs.turn.target[target] = modifiers.target;
  if (inHand && target) mine.turn.pairs[inHand] = { [target]: modifiers.pair };

  const sideWide = { attacker: [], target: [], pair: [] };
  const player = { force: null, sideWide, sideAbilities: [] };
  const players = {
    mine: {
      ...player,
      tag: armyTag.attacker,
      recent: recent.attacker.map(unitId),
      picks: { attackers: inHand ? [inHand] : [], inHand, target },
    },
    theirs: {
      ...player,
      tag: armyTag.defender,
      recent: recent.defender,
      picks: { attackers: [], inHand: null, target: null },
    },
  };
  return { attacking: "mine", players, twoSided, ledgers, ranking: null };
}

async function profilesOf(connection: SQLiteDatabase, kind: string): Promise<OldProfile[]> {
  const rows = await connection.getAllAsync<ProfileRow>(
    "SELECT body FROM profiles WHERE kind = ? AND EXISTS (SELECT 1 FROM preferences WHERE key = 'game')",
    kind,
  );
  // A damaged profile must not take the rest of the game with it.
  return rows
    .map(({ body }) => parsed(body) as OldProfile)
    .filter((each) => typeof each?.name === "string" && each.models > 0)
    .filter((each) => (kind === "attacker" ? each.weapons?.length > 0 : each.woundsPerModel > 0));
}

export async function giveTheGameSides(connection: SQLiteDatabase): Promise<void> {
  const attacker = await profilesOf(connection, "attacker");
  const defender = await profilesOf(connection, "defender");
  await reshapePreference<OldGame>(connection, "game", (old) =>
    withSides(old, { attacker, defender }),
  );
}
