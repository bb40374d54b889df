// A unit's abilities in both roles, and its Damaged threshold.
import { type Ability, abilitySchema, isCounted } from "../../models/ability";
import { LIMITS, RANGES } from "../../models/limits";
import type { Kind } from "../../models/profile";
import { readAbility } from "./abilities";
import { conditionalAbilities } from "./conditional";
import type { Defences, Settled } from "./defences";
import { type Squad, modelsIn } from "./models";
import type { Source } from "./sources";
import type { Row } from "./weapons";
import { type Remark, clipped, plain } from "./wording";

const DAMAGED = /^damaged\b\D{0,30}(?:\d+ ?- ?)?(\d+)/i;
const LEADER = /^(leader|support)$/i;

export function damagedAt(sources: Source[], remark: Remark): number | null {
  for (const { name, text } of sources) {
    const threshold = Number(DAMAGED.exec(plain(name))?.[1]);
    if (!threshold) continue;
    const changesAttacks = /attacks characteristic/i.test(text);
    if (changesAttacks) remark(`${name}: the change to its Attacks is not counted.`);
    if (/characteristic/i.test(text) && !/\bhit\b/i.test(text)) continue;
    if (threshold <= RANGES.wounds.max) return threshold;
    remark(`${name} is left out: the threshold can be ${RANGES.wounds.max} at most.`);
  }
  return null;
}

/** A core rule is also linked by an ability that only grants it at times, or to others. */
function isOnlyMentioned({ name, origin }: Source, sources: Source[]): boolean {
  return (
    origin === "rule" &&
    /^stealth$/i.test(name) &&
    sources.some(
      (other) =>
        (other.origin === "unit" || other.origin === "model") &&
        /\bstealth ability/i.test(plain(other.text)),
    )
  );
}

/** The worst roll among the models, and null if one has none. */
function commonTo(held: Defences[], defence: keyof Defences): number | null {
  const rolls = held.flatMap((each) => each[defence] ?? []);
  return rolls.length === held.length ? Math.max(...rolls) : null;
}

function withinLimit(abilities: Ability[], remark: Remark): Ability[] {
  const distinct = [
    ...new Map(abilities.map((each) => [JSON.stringify({ ...each, text: "" }), each])).values(),
  ];
  const all = distinct.sort((a, b) => +isCounted(b) - +isCounted(a));
  const dropped = all.splice(LIMITS.abilities).map(({ name }) => name);
  if (dropped.length > 0) {
    remark(
      `A unit can have ${LIMITS.abilities} abilities, so these are left out: ${dropped.join(", ")}.`,
    );
  }
  return all;
}

/** A melee ability does not name its bearer's guns. */
function reachedBy({ weapons, kind }: Ability, rows: Row[]): string[] {
  const reached = weapons.filter((name) =>
    rows.some(({ weapon }) => weapon.name === name && weapon.kind === kind),
  );
  // An empty list would mean every weapon.
  return reached.length > 0 ? reached : weapons;
}

export function abilitiesOf(
  squad: Squad,
  rows: Row[],
  defences: Settled,
  remark: Remark,
): Record<Kind, Ability[]> {
  const { unit, size } = squad;
  const found = { attacker: conditionalAbilities(rows, remark), defender: [...defences.abilities] };
  const namesOf = (some: Row[]): string[] => [...new Set(some.map(({ weapon }) => weapon.name))];
  const unitWeapons = namesOf(rows);
  const isLeader =
    unit.links.some(({ joins }) => joins) || defences.rest.some(({ name }) => LEADER.test(name));

  for (const source of defences.rest) {
    const { name, text, origin, bearers, optionOf } = source;
    if (DAMAGED.test(plain(name)) || isOnlyMentioned(source, defences.rest)) continue;
    const held = bearers.map((model) => defences.of(model));
    const read = readAbility({
      name,
      text,
      origin,
      unitModels: size,
      bearerModels: modelsIn(bearers),
      bearerWeapons: namesOf(
        rows.filter(({ carriers }) => bearers.some((model) => carriers.has(model))),
      ),
      unitWeapons,
      isLeader,
      alreadyGives: { invuln: commonTo(held, "invuln"), fnp: commonTo(held, "fnp") },
    });
    const othersRows = rows.filter(({ carriers }) =>
      [...carriers].some((model) => !bearers.includes(model)),
    );
    for (const role of ["attacker", "defender"] as const) {
      for (const ability of read[role]) {
        // By its weapons' names, it would also reach models that don't have it.
        const reachesOthers = othersRows.some(
          ({ weapon }) =>
            ability.weapons.includes(weapon.name) && (ability.kind ?? weapon.kind) === weapon.kind,
        );
        if (ability.enabled && optionOf !== undefined)
          remark(`${name} is off, as ${optionOf} may have to pick it first.`);
        const { data } = abilitySchema.safeParse({
          ...ability,
          name: clipped(ability.name, LIMITS.abilityNameLength),
          text: clipped(ability.text, LIMITS.abilityTextLength),
          enabled: ability.enabled && !reachesOthers && optionOf === undefined,
          weapons: reachedBy(ability, rows),
        });
        if (data) found[role].push(data);
        else remark(`The ability ${name} could not be read and is left out.`);
      }
    }
  }
  return {
    attacker: withinLimit(found.attacker, remark),
    defender: withinLimit(found.defender, remark),
  };
}
