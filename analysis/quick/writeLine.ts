// A quick unit as the line that reads back as it.
import { activeRules } from "../../models/activeRules";
import { NO_SAVE } from "../../models/limits";
import type { AttackerDraft, DefenderDraft, Draft } from "../../models/profile";
import { DEFENCES, ruleTitles } from "../../utils/statLines";
import { addsAttacks } from "./lineRules";

type Words = (string | false | null)[];

function attackWords({ models, weapons: [weapon] }: AttackerDraft): Words {
  const { kind, attacks, skill, strength, ap, damage, rules } = weapon;
  const isMelee = kind === "melee";
  return [
    (models > 1 || activeRules(rules).some(addsAttacks)) && `${models}x`,
    isMelee
      ? `A${attacks.includes("D") ? " " : ""}${attacks}`
      : `${attacks} shot${attacks === "1" ? "" : "s"}`,
    skill === null ? isMelee && "melee" : `${isMelee ? "WS" : ""}${skill}+`,
    `S${strength} AP${-ap || 0}`,
    /^[36]$|D/.test(damage) ? `${damage} damage` : `D${damage}`,
    ...ruleTitles(rules).map((title) => title.toLowerCase()),
  ];
}

function targetWords(target: DefenderDraft): Words {
  const { models, toughness, save, invuln, woundsPerModel, fnp, keywords } = target;
  const defences = ruleTitles(Object.fromEntries(DEFENCES.map((key) => [key, target[key]])));
  return [
    models > 1 && `${models}x`,
    `T${toughness}`,
    save === NO_SAVE ? "no save" : `${save}+`,
    invuln !== null && `${invuln}++`,
    `W${woundsPerModel}`,
    fnp !== null && `FNP ${fnp}+`,
    ...[...defences, ...keywords].map((word) => word.toLowerCase()),
  ];
}

export function writeLine(unit: Draft): string {
  const words = "weapons" in unit ? attackWords(unit) : targetWords(unit);
  return [...words, unit.points !== null && `${unit.points}pts`].filter(Boolean).join(" ");
}
