// Which parts of a joined unit must live, or be dead, for an effect to hold.
import type { Effects } from "../rules";
import type { Part } from "./parts";

export interface Term {
  effects: Effects;
  /** Each list needs a living part. */
  whileAlive: Part[][];
  onceDead: Part[];
  /** Why it waits, while some of `onceDead` live. */
  reason?: "leadersOwn" | "notEveryPart";
}

/** Those that don't spread from a leader to its squad. */
export function ownDefencesIn(effects: Effects): Effects {
  const isOwn = ([key, value]: [string, unknown]): boolean =>
    ["minusOneDamage", "halfDamage", "minusOneToWoundIfStronger"].includes(key) ||
    (["hitMod", "woundMod"].includes(key) && Number(value) < 0);
  return Object.fromEntries(Object.entries(effects).filter(isOwn));
}

/**
 * A defence that is no leader's gift. A part's own counts once nobody stands in front of it, and
 * Stealth once only the `stealthy` are left. `defending` are the living parts, in order.
 */
export function defenceTerms(
  effects: Effects,
  bearers: Part[],
  defending: Part[],
  stealthy: Part[],
): Term[] {
  const own = ownDefencesIn(effects);
  const { stealth, ...others } = effects;
  const shared = Object.fromEntries(Object.entries(others).filter(([key]) => !(key in own)));
  const seen = defending.filter((part) => !bearers.includes(part) && !stealthy.includes(part));
  const inFront = (part: Part): Term => ({
    effects: own,
    whileAlive: [[part]],
    onceDead: defending.slice(0, defending.indexOf(part)),
    reason: "leadersOwn",
  });
  const terms: Term[] = [
    { effects: shared, whileAlive: [bearers], onceDead: [] },
    {
      effects: stealth ? { stealth } : {},
      whileAlive: [bearers],
      onceDead: seen,
      reason: "notEveryPart",
    },
    ...(bearers.length < defending.length
      ? bearers.map(inFront)
      : [{ effects: own, whileAlive: [], onceDead: [] }]),
  ];
  return terms.filter((term) => Object.keys(term.effects).length > 0);
}

/** Of the terms that hold now. */
export function effectsNow(terms: readonly Term[]): Effects {
  const holding = terms.filter(({ onceDead }) => onceDead.length === 0);
  return holding.reduce((all, { effects }) => ({ ...all, ...effects }), {});
}

/** Why some effect of theirs has yet to begin. */
export function whyWaiting(terms: readonly Term[]): Term["reason"] {
  const now = effectsNow(terms);
  return terms.find(({ effects }) => Object.keys(effects).some((key) => !(key in now)))?.reason;
}
