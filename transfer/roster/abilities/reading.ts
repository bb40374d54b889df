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
}

export interface RuleReading {
  clauses: Clause[];
  /** The roles in which it says more about attacks than its clauses count. */
  uncounted: Kind[];
}
