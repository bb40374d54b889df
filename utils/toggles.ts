// Every modifier that a chip can switch, for Simulate and Tournament Mode alike.
import type { Boosts, Phase, Ruleset, Situation } from "../models/simulation";
import { ruleTitle } from "./ruleWording";

export interface Toggle {
  label: string;
  isOn: (situation: Situation) => boolean;
  /** The situation after one tap. */
  tap: <T extends Situation>(situation: T) => T;
}

type Flag = {
  [K in keyof Situation]-?: Required<Situation>[K] extends boolean ? K : never;
}[keyof Situation];

function flag(label: string, key: Flag): Toggle {
  return {
    label,
    isOn: (situation) => situation[key] === true,
    tap: (situation) => ({ ...situation, [key]: !situation[key] }),
  };
}

/** Boosts of one key exclude each other. */
function boost<K extends keyof Boosts>(label: string, key: K, value: Boosts[K]): Toggle {
  const isOn = (situation: Situation): boolean => situation.boosts?.[key] === value;
  return {
    label,
    isOn,
    tap: (situation) => ({
      ...situation,
      boosts: { ...situation.boosts, [key]: isOn(situation) ? undefined : value },
    }),
  };
}

export const PHASE_NAMES: Record<Phase, string> = {
  shooting: "Shooting",
  melee: "Melee",
  all: "All weapons",
  stronger: "Stronger phase",
};

export const RULESET_NAMES: Record<Ruleset, string> = {
  classic: "Classic",
  eleventh: "11th edition",
};

function phase(value: Phase): Toggle {
  return {
    label: PHASE_NAMES[value],
    isOn: (situation) => (situation.phase ?? "all") === value,
    tap: (situation) => ({ ...situation, phase: value }),
  };
}

function rerolls(key: "rerollHits" | "rerollWounds"): Toggle[] {
  return (["ones", "failed", "nonCritical"] as const).map((value) =>
    boost(ruleTitle({ rule: key, value }), key, value),
  );
}

export const COVER = flag("Cover", "inCover");
export const SAVE_REROLL = flag("Save re-roll", "cpSaveReroll");
export const GRENADE = flag("Grenade", "grenade");
export const TANK_SHOCK = flag("Tank Shock", "tankShock");
export const HALF_RANGE = flag("Half range", "halfRange");
export const PLUS_TO_HIT = boost("+1 to hit", "hitMod", 1);
export const PLUS_TO_WOUND = boost("+1 to wound", "woundMod", 1);
export const LETHAL_HITS = boost("Lethal Hits", "lethalHits", true);

export const PHASES = [phase("shooting"), phase("melee"), phase("all")];
export const GLOBAL_TOGGLES = [COVER, SAVE_REROLL, GRENADE, TANK_SHOCK];

export interface ToggleGroup {
  title: string;
  toggles: Toggle[];
}

export const FURTHER_GROUPS: ToggleGroup[] = [
  {
    title: "Position",
    toggles: [HALF_RANGE, flag("Stationary", "stationary"), flag("Charged", "charged")],
  },
  {
    title: "Hit roll",
    toggles: [PLUS_TO_HIT, boost("-1 to hit", "hitMod", -1), ...rerolls("rerollHits")],
  },
  {
    title: "Critical hits",
    toggles: [
      LETHAL_HITS,
      ...([1, 2, 3, "D3"] as const).map((hits) =>
        boost(`Sustained ${hits}`, "sustainedHits", hits),
      ),
      ...[5, 4, 3, 2].map((roll) => boost(`Criticals on ${roll}+`, "criticalHitOn", roll)),
    ],
  },
  {
    title: "Wound roll",
    toggles: [
      PLUS_TO_WOUND,
      boost("-1 to wound", "woundMod", -1),
      ...rerolls("rerollWounds"),
      boost("Devastating Wounds", "devastatingWounds", true),
    ],
  },
  {
    title: "Saves",
    toggles: [
      boost("Better AP", "apMod", 1),
      boost("Worse AP", "apMod", -1),
      boost("Ignores Cover", "ignoresCover", true),
    ],
  },
];

export const FURTHER_TOGGLES = FURTHER_GROUPS.flatMap((group) => group.toggles);

export function poolName(shared: boolean): string {
  return shared ? "Together, in order" : "Each alone";
}

/** The rule set, and the phase unless it is all. */
export function describeRules({ ruleset = "classic", phase = "all" }: Situation): string {
  return `${RULESET_NAMES[ruleset]} rules${phase === "all" ? "" : ` · ${PHASE_NAMES[phase]}`}`;
}

/** As `describeRules`, with every modifier that is on. */
export function describeSituation(situation: Situation): string {
  const on = [...GLOBAL_TOGGLES, ...FURTHER_TOGGLES].filter((toggle) => toggle.isOn(situation));
  return [describeRules(situation), ...on.map((toggle) => toggle.label)].join(" · ");
}

/** Null unless the re-roll is held for one of these weapons. */
export function describeHold(
  situation: Situation,
  weapons: { id: string; name: string }[],
): string | null {
  const weapon = weapons.find(({ id }) => id === situation.rerollWeaponId);
  return weapon ? `Re-roll held for ${weapon.name}` : null;
}
