// Weapons that the file lists apart, of which an ability has the player pick some for each attack.
import { parseDice } from "../../models/dice";
import { LIMITS } from "../../models/limits";
import { isDamagedRule } from "./damaged";
import { amountPicked } from "./options";
import type { Entry } from "./tree";
import type { Row } from "./weapons";
import { type Remark, clipped, lower } from "./wording";

function meanOf(text: string): number {
  const dice = parseDice(text);
  return dice ? (dice.count * (dice.sides + 1)) / 2 + dice.flat : 0;
}

/** The damage of its hits, which ranks it without a target. */
function punchOf({ weapon: { attacks, damage, skill } }: Row): number {
  return (meanOf(attacks) * meanOf(damage) * (7 - (skill ?? 1))) / 6;
}

export function choosePowers(rows: Row[], abilities: Entry[], remark: Remark): void {
  for (const heading of new Set(rows.flatMap(({ profile }) => profile.powers ?? []))) {
    const powers = rows.filter(({ profile }) => profile.powers === heading);
    const chooser = abilities.find(
      ({ name, text }) =>
        !isDamagedRule(name) &&
        lower(`${name} ${text}`).includes(lower(heading)) &&
        amountPicked(text),
    );
    const amount = (chooser && amountPicked(chooser.text)) ?? 0;
    if (chooser && amount === 1) {
      const choice = clipped(chooser.name, LIMITS.nameLength);
      for (const { weapon } of powers) Object.assign(weapon, { enabled: true, choice });
      continue;
    }
    powers
      .sort((a, b) => punchOf(b) - punchOf(a))
      .forEach(({ weapon }, at) => {
        weapon.enabled = at < amount;
        if (!weapon.enabled)
          remark(`${weapon.name} is off: the file lists it among powers to choose from.`);
      });
  }
}
