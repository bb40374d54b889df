// From a unit to the defender that the engine takes.
import { type Ability, plainAbility } from "../ability";
import { nameKey } from "../names";
import type { Defender, Defending } from "../profile";
import { type Effects, type KeyOn, RULES, keysOn } from "../rules";
import {
  type Reason,
  type UnitAbility,
  abilitiesFrom,
  abilitiesOf,
  settledAbility,
} from "./abilities";
import { linesLeft, livingParts } from "./casualties";
import { type Part, isCharacter, pointsOf } from "./parts";
import { type Term, defenceTerms, whyWaiting } from "./terms";
import { type Overlay, type Unit, distinct, isPlain, mainProfile, sum, totalPoints } from "./unit";

/** A defence or an ability that is on, yet does not protect the joined unit. */
interface NotCounted {
  name: string;
  part: Part;
  reason: Reason;
}

interface Target {
  /** Slain stat lines stay in it, so that each keeps its position. */
  defender: Defending;
  /** For `situation.woundsLost[defender.id]`. */
  woundsLost: number[];
  notCounted: NotCounted[];
}

type Held = Pick<UnitAbility, "ability" | "bearers" | "terms">;

const DEFENCES = keysOn("defender");
/** For a defence that only some parts have. */
const AS_EFFECTS: Record<KeyOn<"defender">, Effects> = {
  minusOneToHit: { hitMod: -1 },
  minusOneToWound: { woundMod: -1 },
  halfDamage: { halfDamage: true },
  minusOneDamage: { minusOneDamage: true },
};

function pricedIn(part: Part): number | null {
  return part.defender?.points ?? pointsOf(part);
}

/** An attached part's stat lines, which share its points. */
function groupsOf(defender: Defender, points: number | null): Defending["groups"] {
  const { name, models, toughness, save, invuln, woundsPerModel, fnp, groups } = defender;
  const own = { name, models, toughness, save, invuln, woundsPerModel, fnp };
  const lines = [{ ...own, character: false, points: null }, ...groups];
  // A profile that marks its characters has told them from their retinue.
  const allAreCharacters = isCharacter({ defender }) && !groups.some((group) => group.character);
  const unpriced = sum(lines.map((line) => (line.points === null ? line.models : 0)));
  const rest = points === null ? null : points - sum(lines.map((line) => line.points ?? 0));
  return lines.map((line) => ({
    ...line,
    character: line.character || allAreCharacters,
    leader: isCharacter({ defender }),
    points: line.points ?? (rest === null ? null : (Math.max(0, rest) * line.models) / unpriced),
  }));
}

/** Null if no part has the role. A destroyed unit has lost all its wounds. */
export function resolveDefender(unit: Unit, overlay: Overlay = {}): Target | null {
  const main = mainProfile(unit, "defender");
  if (!main) return null;
  const parts = unit.parts.filter((part): part is Part & { defender: Defender } => !!part.defender);
  const lines = parts.flatMap((part) => linesLeft(part, overlay));
  const woundsLost = lines.map((line) => line.woundsLost);
  if (isPlain(unit, overlay)) return { defender: main, woundsLost, notCounted: [] };

  const alive = livingParts(unit, overlay);
  const living = parts.filter((part) => alive.includes(part));
  const linesOf = (some: readonly Part[]): number[] =>
    lines.flatMap(({ part }, at) => (some.includes(part) ? at : []));
  // What holds while any living part does can't end before the unit, so it needs no condition.
  const canEnd = (some: readonly Part[]): boolean =>
    some.some((part) => part.defender) && living.some((part) => !some.includes(part));
  const onTerms = (ability: Ability, { effects, whileAlive, onceDead }: Term): Ability => ({
    ...ability,
    effects,
    ...(whileAlive.some(canEnd) && { whileAlive: whileAlive.filter(canEnd).map(linesOf) }),
    ...(onceDead.length > 0 && { onceDead: linesOf(onceDead) }),
  });

  const keywords = distinct([
    ...living.flatMap((part) => part.defender.keywords),
    ...(overlay.keywords ?? []),
  ]);
  const fleeting = keywords.flatMap((keyword) => {
    const has = (list: readonly string[] = []): boolean =>
      list.map(nameKey).includes(nameKey(keyword));
    const having = living.filter((part) => has(part.defender.keywords));
    return !has(overlay.keywords) && canEnd(having) ? [[keyword, linesOf(having)] as const] : [];
  });
  const placeOf = (key?: string): number | undefined =>
    key === undefined || !lines.some((line) => line.key === key)
      ? undefined
      : lines.findIndex((line) => line.key === key);

  const defender: Defending = {
    ...main,
    ...(unit.parts.length > 1 && {
      name: unit.name,
      points: totalPoints(parts.map(pricedIn)),
      tags: unit.tags,
    }),
    leads: null,
    groups: [
      ...main.groups,
      ...parts.slice(1).flatMap((part) => groupsOf(part.defender, pricedIn(part))),
    ],
    keywords,
    ...(fleeting.length > 0 && { keywordLines: Object.fromEntries(fleeting) }),
    hitFirst: placeOf(overlay.allocation?.hitFirst),
    precisionAt: placeOf(overlay.allocation?.precisionAt),
  };

  const held: Held[] = abilitiesOf(unit, "defender", overlay).map((each) => ({
    ...each,
    ability: settledAbility(each, "defender"),
  }));
  for (const key of DEFENCES) {
    const bearers = living.filter((part) => part.defender[key]);
    defender[key] = bearers.length === living.length && living.length > 0;
    if (defender[key] || bearers.length === 0) continue;
    const ability = plainAbility(RULES[key].name, AS_EFFECTS[key]);
    held.push({ ability, bearers, terms: defenceTerms(ability.effects, bearers, living, []) });
  }
  defender.abilities = [
    ...held.flatMap(({ ability, terms }) => terms.map((term) => onTerms(ability, term))),
    ...abilitiesFrom(overlay.modifiers?.defender),
  ];
  const notCounted = held.flatMap(({ ability: { name, enabled }, bearers, terms }) => {
    const reason = enabled && whyWaiting(terms);
    return reason ? { name, part: bearers[0], reason } : [];
  });
  return { defender, woundsLost, notCounted };
}
