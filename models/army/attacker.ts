// From a unit to the attacker that the engine takes.
import { type Ability, plainAbility } from "../ability";
import type { Attacker } from "../profile";
import { abilitiesFrom, abilitiesOf, settledAbility } from "./abilities";
import { attackingModels, linesLeft, livingParts, whatIsLeft, withCasualties } from "./casualties";
import type { Part } from "./parts";
import { type Overlay, type Unit, distinct, isPlain, mainProfile, sum } from "./unit";
import { namesInUnit, weaponsLeft } from "./weapons";

function isDamaged(part: Part, overlay: Overlay): boolean {
  const threshold = part.attacker?.damagedAt;
  if (!threshold || !part.defender) return false;
  const lines = linesLeft(part, overlay);
  const isHurt = lines.some(({ woundsLost }) => woundsLost > 0);
  const left = sum(lines.map(({ woundsLeft }) => woundsLeft));
  return isHurt && left > 0 && left <= threshold;
}

/** Its attacker's, unless the stat lines that were as tough are dead. */
function rammingToughness(part: Part, overlay: Overlay): number {
  const { attacker, defender } = part;
  const stated = attacker?.toughness ?? 0;
  if (!defender?.groups.length) return stated;
  const left = linesLeft(part, overlay);
  const all = [defender, ...defender.groups].map(({ toughness }) => toughness);
  const toughest = Math.max(...all.filter((_, at) => left[at].modelsLeft > 0));
  return toughest < Math.max(...all) ? Math.min(stated, toughest) : stated;
}

/** Null if no living part has the role. */
export function resolveAttacker(unit: Unit, overlay: Overlay = {}): Attacker | null {
  const main = mainProfile(unit, "attacker");
  if (!main || isPlain(unit, overlay)) return main ?? null;
  const living = livingParts(unit, overlay).filter((part) => part.attacker);
  if (living.length === 0) return null;

  const weapons = weaponsLeft(unit, overlay);
  const aimed = (ability: Ability, bearers: readonly Part[]): Ability => ({
    ...ability,
    weapons: distinct(namesInUnit(ability.weapons, bearers, weapons)),
  });
  const own = abilitiesOf(unit, "attacker", overlay)
    .filter(({ counted }) => counted)
    .map((each) => aimed(settledAbility(each, "attacker"), each.bearers));
  const damaged = living
    .filter((part) => isDamaged(part, overlay))
    .map((part) => {
      const its = weapons.filter((each) => each.part === part).map(({ weapon }) => weapon.name);
      return {
        ...plainAbility("Damaged", { hitMod: -1 }, "damaged"),
        weapons: living.length > 1 ? its : [],
      };
    });

  return {
    ...main,
    ...(unit.parts.length > 1 && { name: unit.name, points: unit.points, tags: unit.tags }),
    leads: null,
    damagedAt: null,
    models: sum(living.map((part) => attackingModels(part, overlay))),
    // The player picks the model that rams.
    toughness: Math.max(...living.map((part) => rammingToughness(part, overlay))),
    weapons: weapons
      .filter(({ weapon }) => weapon.count > 0)
      .map(({ weapon }, order) => ({ ...weapon, attackerId: main.id, order })),
    abilities: [...own, ...damaged, ...abilitiesFrom(overlay.modifiers?.attacker)],
  };
}

/** What fights back once the resolved defender's stat lines have lost `woundsLost` in all. */
export function survivingAttacker(
  unit: Unit,
  overlay: Overlay,
  woundsLost: readonly number[],
): Attacker | null {
  let next = 0;
  const byLine = whatIsLeft(unit, overlay).lines.map((line) =>
    line.part.defender ? woundsLost[next++] : line.woundsLost,
  );
  return resolveAttacker(unit, withCasualties(unit, overlay, byLine));
}
