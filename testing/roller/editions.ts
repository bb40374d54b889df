// The rule sets, read apart from the table that the engine plays by.
import type { Situation } from "../../models/simulation";

/**
 * What the 10th and 11th editions share: the order of an attack, stratagems, when Blast counts,
 * which hits count as failed, and Devastating Wounds that harm one model each.
 */
export const isSinceTenth = ({ ruleset = "classic" }: Situation): boolean => ruleset !== "classic";

export const isEleventh = ({ ruleset }: Situation): boolean => ruleset === "eleventh";
