// Reads changes to rolls and characteristics: which, which way and how much, in any order.
import type { Effects } from "../../../models/rules";
import type { Gift, Meaning } from "./meaning";

const KEYS: Record<string, keyof Effects | null> = {
  HIT: "hitMod",
  WOUND: "woundMod",
  A: "attacksMod",
  S: "strengthMod",
  AP: "apMod",
  D: "damageMod",
  BS: "skillMod",
  WS: "skillMod",
  T: "toughnessMod",
  SV: "saveMod",
  SAVING: null,
  W: null,
  STAT: null,
};
const DEFENCES = ["T", "SV", "SAVING", "W"];
const VERBS = ["BETTER", "WORSE", "ADD", "SUBTRACT", "REROLL", "HALVE"];
const JOINTS = ["AND", "OR", ","];
const AMOUNT = /^(?:[+-]?\d{1,2}["+]?|ONES|\d?d[36](?:\+\d)?)$/;

interface Change {
  stats: string[];
  verb?: string;
  amount?: string;
  /** The amount stands before the stats, as in "one Hit roll". */
  isCount?: boolean;
  /** The places of its terms. */
  places: number[];
}

const isSigned = ({ amount = "" }: Change): boolean => /^[+-]/.test(amount);
const isWhole = (change: Change): boolean =>
  change.stats.length > 0 &&
  (change.verb === "REROLL" || isSigned(change) || Boolean(change.verb && change.amount));

/** Fills one change after another. A term whose place is taken starts the next. */
function changesIn(terms: string[]): Change[] {
  const changes: Change[] = [];
  let change: Change = { stats: [], places: [] };
  let isListing = false;
  const next = (): void => {
    changes.push(change);
    change = { stats: [], places: [] };
  };
  terms.forEach((term, at) => {
    if (term in KEYS) {
      if (change.stats.length > 0 && !isListing) next();
      if (change.stats.length === 0) change.isCount = /^\d$/.test(terms[at - 1] ?? "");
      change.stats.push(term);
    } else if (VERBS.includes(term)) {
      if (change.verb) next();
      change.verb = term;
    } else if (AMOUNT.test(term)) {
      if (change.amount) next();
      change.amount = term;
    } else {
      const listGoesOn =
        isListing &&
        JOINTS.includes(term) &&
        (terms[at + 1] in KEYS || JOINTS.includes(terms[at + 1]));
      const isStray = change.stats.length === 0 && !change.verb;
      const isLoose = isStray && /^\d/.test(change.amount ?? "");
      if (isLoose || (!listGoesOn && JOINTS.includes(term) && (isWhole(change) || isStray))) next();
      isListing = listGoesOn;
      return;
    }
    isListing = term in KEYS;
    change.places.push(at);
  });
  return [...changes, change].filter(({ stats }) => stats.length > 0);
}

function rerolled(stat: string, { amount, isCount }: Change): Effects | null {
  if (amount && (isCount || (amount !== "1" && amount !== "ONES"))) return null;
  if (stat === "D") return amount ? null : { rerollDamage: true };
  if (stat !== "HIT" && stat !== "WOUND") return null;
  return { [stat === "HIT" ? "rerollHits" : "rerollWounds"]: amount ? "ones" : "failed" };
}

/** How much better it gets for its holder; NaN if the text sets a value or rolls for it. */
function gain(change: Change): number {
  const { verb, amount = "" } = change;
  const size = amount === "ONES" ? 1 : /^[+-]?\d+$/.test(amount) ? Number(amount) : NaN;
  if (verb === "WORSE" || verb === "SUBTRACT") return -Math.abs(size);
  if (verb === "BETTER") return Math.abs(size);
  return verb === "ADD" || (!verb && isSigned(change)) ? size : NaN;
}

function giftOf(stat: string, change: Change): Gift {
  const isDefence = DEFENCES.includes(stat);
  if (change.verb === "REROLL")
    return { effects: rerolled(stat, change), favours: isDefence ? "defender" : "attacker" };
  const by = gain(change);
  const isLoss =
    by < 0 ||
    change.verb === "HALVE" ||
    (stat === "D" && /^[01]$/.test(change.amount ?? "") && !by);
  const favours = isDefence === isLoss ? "attacker" : "defender";
  const key = KEYS[stat];
  if (stat === "T" && !by)
    return { effects: null, favours, toughness: Number(change.amount) || undefined };
  if (stat === "SAVING" && by) return { effects: { saveMod: by }, favours, isRough: true };
  if (!key || !by) return { effects: null, favours, isMention: !isDefence && !change.verb };
  if (stat === "D" && by < 0)
    return { effects: by === -1 ? { minusOneDamage: true } : null, favours };
  // These are printed so that lower is better, so to add to them could mean either.
  const isRough =
    /^(?:AP|BS|WS|SV)$/.test(stat) && (change.verb === "ADD" || change.verb === "SUBTRACT");
  const isOneSkill =
    key === "skillMod" && !(change.stats.includes("BS") && change.stats.includes("WS"));
  const kind = isOneSkill ? (stat === "BS" ? "ranged" : "melee") : undefined;
  return { effects: { [key]: by }, favours, kind, isRough };
}

/** Replaces each change by the mark of its meaning, as `applyReaders` does. */
export function readChanges(terms: string[], meanings: Meaning[]): string[] {
  const changes = changesIn(terms);
  const marked = [...terms];
  changes.forEach((change, at) => {
    // "Hit rolls of 1 and Wound rolls of 1 are re-rolled" has one verb for both.
    const lender = [changes[at - 1], changes[at + 1]].find(
      (other) => other?.verb && !other.amount === !change.amount,
    );
    const said =
      change.verb || isSigned(change) || !change.amount
        ? change
        : { ...change, verb: lender?.verb };
    const stats = [...new Set(change.stats)].filter((stat) => stat !== "STAT");
    const skills = stats.includes("BS") ? stats.filter((stat) => stat !== "WS") : stats;
    const [first] = change.places;
    change.places.forEach((place, index) => {
      const isJoint = index > 0 && terms[place] in KEYS && terms[change.places[index - 1]] in KEYS;
      marked.fill("", isJoint ? change.places[index - 1] + 1 : place, place + 1);
    });
    marked[first] =
      stats.length === 0
        ? "TRAIT"
        : `@${meanings.push({ gifts: skills.map((stat) => giftOf(stat, said)) }) - 1}`;
  });
  return marked.filter(Boolean);
}
