// What a rule's text says, before it is known who has the rule.
import type { Ability } from "../../../models/ability";
import type { Kind } from "../../../models/profile";

/** Effects that hold together, for one role. It is `enabled` only if it surely holds. */
export interface Clause extends Omit<Ability, "name" | "text"> {
  role: Kind;
  /**
   * Who gets it: the model with the rule, its unit (joined, for a leader), every friendly unit in an
   * aura, which covers its own, one friendly unit that is picked, or the whole army.
   */
  who: "model" | "unit" | "aura" | "picked" | "army";
  /** Keyword tests, all of which those who get it must pass. */
  units: string[];
  /** The models that the text singles out by name, if any. `weapons` are as the text has them too. */
  models: string[];
  /** It changes what a datasheet prints ("weapons have +1 A"), so a list builder may have done so already. */
  changesProfile?: boolean;
  /** The Anti, Lance or Heavy keyword that the effects stand for. A weapon that has it gains nothing. */
  grants?: "anti" | "lance" | "heavy";
  /** The dice of its mortal wounds are rolled for each model of the unit, or of `models` if it has any. */
  dicePerModel?: boolean;
}

export interface RuleReading {
  clauses: Clause[];
  /** The roles in which it says more about attacks than its clauses count. */
  uncounted: Kind[];
  /** The Toughness that the text gives a mixed unit against every attack, whatever its models have. */
  toughness?: number;
  /** It has the player pick among other abilities, which then hold only when picked. */
  picksAbilities?: boolean;
}
