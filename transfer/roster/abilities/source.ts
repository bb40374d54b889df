/** An ability as a roster prints it, with what is known of the unit that has it. */
export interface AbilitySource {
  name: string;
  text: string;
  origin: "unit" | "model" | "wargear" | "enhancement" | "rule" | "army";
  unitModels: number;
  /** How many of the unit's models have it, and the names of their weapons. */
  bearerModels: number;
  bearerWeapons: string[];
  unitWeapons: string[];
  /** Whether the unit can join another. */
  isLeader: boolean;
  /** What the bearer's stat line holds already. */
  alreadyGives: { invuln: number | null; fnp: number | null };
}
