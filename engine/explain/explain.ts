import { NO_SAVE } from "../../models/limits";
import type { Phase, Situation } from "../../models/simulation";
import { copiesOf } from "../rules/attacks";
import { armAtOnce, attacksIn } from "../setup/arm";
import { rowsOf } from "../setup/batches";
import { areAlternatives } from "../setup/choices";
import { type Matchup, aloneWith, mayRerollSave, rerolledRoll } from "../setup/matchup";
import { canRerollSave, rerollableRolls } from "../setup/rerolls";
import { type Volley, openingOf } from "../setup/volley";
import { pickAt, toughestAt } from "../target/states";
import type { AttackerInput, DefenderInput, WeaponInput } from "../types";
import { causesOf, whatCounted } from "./causes";
import type { Note } from "./notes";
import { reasonFor } from "./reasons";

/** The `…On` fields are the natural rolls needed as the attack starts; null where none is rolled. */
export interface WeaponExplanation {
  weapon: WeaponInput;
  copies: number;
  hitsOn: number | null;
  woundsOn: number;
  savesOn: number | null;
  invulnerable: boolean;
  /** The either/or profiles that it did better than. */
  chosenOver: WeaponInput[];
  notes: Note[];
}

export interface Explanation {
  /** The phase that is played, which settles "stronger". */
  phase: Phase;
  /** In the order of a result's `weaponStages`. */
  weapons: WeaponExplanation[];
  /** Listed stat lines, as the attack starts. `precisionAt` is null unless a weapon uses Precision. */
  target: { toughnessOf: number; hitFirst: number; precisionAt: number | null };
}

function commandPointNotes(matchup: Matchup, volley: Volley): Note[] {
  const notes: Note[] = [];
  const roll = rerolledRoll(matchup, volley);
  if (matchup.saveReroll) {
    const skipped = !canRerollSave(volley)
      ? "noSave"
      : mayRerollSave(matchup, volley)
        ? null
        : "heldBack";
    notes.push({ rule: "saveReroll", value: true, origin: "target", source: null, skipped });
  }
  if (roll) {
    const skipped = rerollableRolls(volley).includes(roll) ? null : "nothingToReroll";
    notes.push({ rule: "attackReroll", value: roll, origin: "modifier", source: null, skipped });
  }
  return notes;
}

function explainWeapon(
  matchup: Matchup,
  batch: Volley,
  { weapon, rules }: Volley,
): WeaponExplanation {
  const { scene, phase } = matchup;
  const causes = causesOf(weapon, scene);
  const { counted, volley } = whatCounted(causes, weapon, scene);
  const opening = openingOf(volley, 0, 0);
  const { saveOn, invulnerable } = volley.defences[opening.line];
  const notes = causes.map((cause): Note => {
    const { rule, value, origin, source } = cause;
    const applied = {
      skipped: null,
      detail: rule === "cover" ? scene.ruleset.coverAffects : undefined,
    };
    return {
      rule,
      value,
      origin,
      source,
      ...(counted.includes(cause) ? applied : reasonFor(cause, counted, rules, volley, opening)),
    };
  });
  return {
    weapon,
    copies: copiesOf(weapon, scene),
    hitsOn: rules.autoHits ? null : volley.hit.needs,
    woundsOn: opening.wound.needs,
    savesOn: saveOn < NO_SAVE ? saveOn : null,
    invulnerable,
    chosenOver: scene.attacker.weapons.filter(
      (other) =>
        other !== weapon && areAlternatives(weapon, other) && attacksIn(other, phase, scene),
    ),
    notes: [...notes, ...commandPointNotes(matchup, batch)],
  };
}

function explainTarget({ scene: { target }, volleys }: Matchup): Explanation["target"] {
  const { lines } = target;
  const aims = volleys.some(({ precision }) => precision);
  return {
    toughnessOf: lines[toughestAt(target, 0)].toughnessOf,
    hitFirst: lines[0].listed,
    precisionAt: aims ? lines[pickAt(target, 0)].listed : null,
  };
}

export function explain(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Explanation {
  const matchup = aloneWith(armAtOnce(situation, attacker, defender));
  return {
    phase: matchup.phase,
    weapons: matchup.volleys.flatMap((batch) =>
      rowsOf(batch).map((row) => explainWeapon(matchup, batch, row)),
    ),
    target: explainTarget(matchup),
  };
}
