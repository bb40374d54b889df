// The abilities that a unit holds: its living parts' own, and those of its army's rules that reach it.
import { type Ability, type SwitchOwner, isCounted, plainAbility } from "../ability";
import { nameKey } from "../names";
import type { Kind } from "../profile";
import { qualifies } from "./armyRule";
import { isAlive } from "./casualties";
import type { Part } from "./parts";
import type { Overlay, Unit } from "./unit";

export interface Held {
  /** For `Overlay.switches`. */
  key: string;
  ability: Ability;
  /** The living parts that have it. The same ability on several counts once. */
  bearers: Part[];
  on: boolean;
}

/** Abilities that wait for one fact, or have one name, share a switch in both roles. */
export function factKey({ fact, name }: Ability): string {
  return nameKey(fact ?? name);
}

/** One that starts on waits for nobody, so only its own unit can switch it off. */
export function ownerOf(ability: Ability): SwitchOwner {
  return ability.enabled ? "unit" : ability.switch;
}

/** Being on an objective and facing an enemy that is are two facts. */
export function switchKey(ability: Ability): string {
  const owner = ownerOf(ability);
  return (owner === "target" || owner === "pair" ? `${owner}:` : "") + factKey(ability);
}

function signature(ability: Ability): string {
  const { name, effects, kind, weapons, against, when, fact } = ability;
  const sorted = Object.entries(effects).sort(([a], [b]) => (a < b ? -1 : 1));
  return nameKey(JSON.stringify([name, sorted, kind, weapons, against, when, fact]));
}

function armyAbilities({ rules }: Unit, kind: Kind, overlay: Overlay, living: Part[]): Ability[] {
  if (rules.length === 0) return [];
  // An aura holds on its own bearer without a switch, as the bearer's own ability.
  const hasItself = (bearer: Part, name: string): boolean =>
    living.includes(bearer) &&
    !!bearer[kind]?.abilities.some((own) => isCounted(own) && nameKey(own.name) === nameKey(name));
  return rules.flatMap(({ rule, bearer }) => {
    const { name, text, units } = rule;
    if (bearer && (!isAlive(bearer, overlay) || hasItself(bearer, name))) return [];
    if (!qualifies(living, units)) return [];
    const isText = kind === "attacker" && rule.attacker.length + rule.defender.length === 0;
    return (isText ? [plainAbility(name, {})] : rule[kind]).map((each) => ({
      ...each,
      name: isCounted(each) ? name : each.name,
      text,
    }));
  });
}

export function heldBy(unit: Unit, kind: Kind, overlay: Overlay, living: Part[]): Held[] {
  const shared = armyAbilities(unit, kind, overlay, living);
  const canRepeat = living.length > 1 || shared.length > 0;
  const copies = new Map<string | Ability, { ability: Ability; part: Part }[]>();
  for (const part of living.filter((each) => each[kind])) {
    for (const ability of [...(part[kind]?.abilities ?? []), ...shared]) {
      const same = canRepeat ? signature(ability) : ability;
      copies.set(same, [...(copies.get(same) ?? []), { ability, part }]);
    }
  }
  return [...copies.values()].map((all) => {
    const enabled = all.filter(({ ability }) => ability.enabled);
    const [{ ability }] = enabled.length > 0 ? enabled : all;
    const key = switchKey(ability);
    const switched = overlay.switches?.[key];
    const holders = enabled.length > 0 && !switched ? enabled : all;
    const bearers = [...new Set(holders.map(({ part }) => part))];
    return { key, ability, bearers, on: switched ?? ability.enabled };
  });
}
