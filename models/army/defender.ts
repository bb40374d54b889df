// From a unit to the defender that the engine takes.
import type { Defender, Group } from "../profile";
import { RULES, keysOn } from "../rules";
import { type Reason, abilitiesOf, settledAbility, abilitiesFrom } from "./abilities";
import { linesLeft, livingParts } from "./casualties";
import { type Part, isCharacter, pointsOf } from "./parts";
import { type Overlay, type Unit, distinct, isPlain, mainProfile, sum, totalPoints } from "./unit";

/** A defence or an ability that is on, yet does not protect the joined unit. */
interface NotCounted {
  name: string;
  part: Part;
  reason: Reason;
}

interface Target {
  /** Slain stat lines stay in it, so that each keeps its position. */
  defender: Defender;
  /** For `situation.woundsLost[defender.id]`. */
  woundsLost: number[];
  notCounted: NotCounted[];
}

const DEFENCES = keysOn("defender");

function pricedIn(part: Part): number | null {
  return part.defender?.points ?? pointsOf(part);
}

/** An attached part's stat lines, which share its points. */
function groupsOf(defender: Defender, points: number | null): Group[] {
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
    points: line.points ?? (rest === null ? null : (Math.max(0, rest) * line.models) / unpriced),
  }));
}

/** Null if no part has the role. A destroyed unit has lost all its wounds. */
export function resolveDefender(unit: Unit, overlay: Overlay = {}): Target | null {
  const main = mainProfile(unit, "defender");
  if (!main) return null;
  const parts = unit.parts.filter((part): part is Part & { defender: Defender } => !!part.defender);
  const woundsLost = parts.flatMap((part) => linesLeft(part, overlay).map((l) => l.woundsLost));
  if (isPlain(unit, overlay)) return { defender: main, woundsLost, notCounted: [] };

  const alive = livingParts(unit, overlay);
  const living = parts.filter((part) => alive.includes(part));
  // A leader's own defences count once nobody stands in front of it.
  const front = living[0]?.defender ?? main;
  const abilities = abilitiesOf(unit, "defender", overlay);
  const attached = parts.slice(1).flatMap((part) => groupsOf(part.defender, pricedIn(part)));
  const defender: Defender = {
    ...main,
    ...(unit.parts.length > 1 && {
      name: unit.name,
      points: totalPoints(parts.map(pricedIn)),
      tags: unit.tags,
    }),
    leads: null,
    groups: [...main.groups, ...attached],
    keywords: distinct([
      ...living.flatMap((part) => part.defender.keywords),
      ...(overlay.keywords ?? []),
    ]),
    abilities: [
      ...abilities.filter(({ counted }) => counted).map(settledAbility),
      ...abilitiesFrom(overlay.modifiers?.defender),
    ],
  };
  for (const key of DEFENCES) defender[key] = front[key];

  const notCounted = living.flatMap((part) =>
    DEFENCES.filter((key) => part.defender[key] && !front[key]).map((key): NotCounted => ({
      name: RULES[key].name,
      part,
      reason: "leadersOwn",
    })),
  );
  for (const { ability, bearers, on, reason } of abilities) {
    if (on && (reason === "leadersOwn" || reason === "notEveryPart")) {
      notCounted.push({ name: ability.name, part: bearers[0], reason });
    }
  }
  return { defender, woundsLost, notCounted };
}
