// A run's verdicts in full, as paragraphs of shared text.
import { firstLines } from "../../utils/format";
import { ruleTitles, weaponLine } from "../../utils/statLines";
import { MOST_LISTED } from "../result/breakdown";
import { bullets } from "../result/textParts";
import type { Row, Run } from "./run";
import { type Finding, describeOdds, findingsOf } from "./verdicts";

function findingText({ topic, headline, verdicts }: Finding): string[] {
  const all = verdicts();
  const lines = all
    .slice(0, MOST_LISTED)
    .map(({ sentence, small }) => [`${sentence}.`, ...(small?.split("\n") ?? [])].join("\n  "));
  const isRepeated = all.some(({ sentence }) => headline.startsWith(sentence));
  return [
    isRepeated ? topic : `${topic}: ${headline}.`,
    ...bullets(firstLines(lines, MOST_LISTED, all.length)),
  ];
}

function weaponsText({ name, profile }: Row): string[] {
  const lines = profile.weapons
    .filter(({ enabled }) => enabled)
    .map((weapon) => {
      const stats = [weaponLine(weapon), ...ruleTitles(weapon.rules)].join(" · ");
      return `${weapon.count ?? profile.models}× ${weapon.name}: ${stats}`;
    });
  return [`Weapons of ${name}`, ...bullets(firstLines(lines, MOST_LISTED))];
}

function comparedWeapons({ rivalries }: Run): string[] {
  const rows = new Set(rivalries.flat().map(({ row }) => row));
  return [...rows].slice(0, MOST_LISTED).flatMap(weaponsText);
}

export function verdictsText(run: Run): string[][] {
  const blocks = findingsOf(run).flatMap((finding) => [
    findingText(finding),
    finding.topic === "Loadouts" ? comparedWeapons(run) : [],
  ]);
  return blocks.length > 0 ? [...blocks, [describeOdds(run)]] : [];
}
