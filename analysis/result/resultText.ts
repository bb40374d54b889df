// A result as text, with all that a reader needs to get the same figures.
import { type WeaponExplanation, explain } from "../../engine";
import { type Attacking, targetLeft } from "../../models/attack";
import { firstLines, formatMean, formatRoi } from "../../utils/format";
import { ruleTitles, weaponLine } from "../../utils/statLines";
import { describeOrder } from "./allocation";
import { abilitiesOn } from "./assumptions";
import {
  IN_ORDER,
  MOST_LISTED,
  assumedApart,
  assumedFor,
  assumedForAll,
  attackersName,
  describeShare,
  groupLosses,
  mortalsMissed,
} from "./breakdown";
import type { Detail } from "./detail";
import { type FollowUps, verdictsOf } from "./followUps";
import { describeHazard } from "./hazard";
import {
  describeMortals,
  describeSource,
  roiByModels,
  rollsNoDice,
  summarize,
} from "./resultWording";
import { bullets, listed, notCounted, paragraphs, priced, targetText } from "./textParts";

function answer(detail: Detail, followUps: FollowUps): string[] {
  const { outcome, defender } = detail;
  const { meanDamage, meanSlain, roi, woundRoi, mortalDamage } = outcome;
  const head = [
    `${attackersName(detail)} against ${defender.name}`,
    summarize(outcome, targetLeft(detail)),
  ];
  if (rollsNoDice(outcome)) return head;
  return [
    ...head,
    `On average ${formatMean(meanDamage, 2)} wounds dealt and ${formatMean(meanSlain, 2)} models slain`,
    ...(roi === null
      ? []
      : [`ROI ${formatRoi(roiByModels(outcome))} by models, ${formatRoi(woundRoi)} by wounds`]),
    ...bullets(groupLosses(detail).map((row) => row.join(": "))),
    ...bullets(mortalDamage.map((each) => `${each.name}: ${describeMortals(each)}`)),
    ...(detail.hazards ?? []).map((each) => describeHazard(each, detail.attackers.length > 1)),
    ...verdictsOf(detail, followUps).map(({ sentence, small }) => `${sentence}. ${small}`),
  ];
}

function weaponText({ weapon, copies, chosenOver }: WeaponExplanation): string {
  const rivals = chosenOver.map(({ name }) => name);
  return [
    `${copies}× ${weapon.name}: ${weaponLine(weapon)}`,
    ...ruleTitles(weapon.rules),
    ...listed("chosen over", rivals),
  ].join(" · ");
}

function armament({ situation, defender }: Detail, attacker: Attacking): string[] {
  const { weapons } = explain(situation, attacker, defender);
  return bullets([...weapons.map(weaponText), ...listed("Switched on", abilitiesOn(attacker))]);
}

function attackerBlocks(detail: Detail): string[][] {
  const { situation, attackers, outcome, shares } = detail;
  if (attackers.length === 1) {
    const [attacker] = attackers;
    const missed = bullets(mortalsMissed(situation, attacker, outcome));
    return [[`Attacker: ${priced(attacker)}`, ...armament(detail, attacker), ...missed]];
  }
  const blocks = attackers
    .slice(0, MOST_LISTED)
    .map((attacker, place) =>
      [
        `${place + 1}. ${priced(attacker)}${shares ? `: ${formatMean(shares[place], 2)} wounds` : ""}`,
        ...bullets(assumedApart(detail, attacker)),
        ...armament(detail, attacker),
      ].join("\n"),
    );
  return [[IN_ORDER, ...firstLines(blocks, MOST_LISTED, attackers.length)]];
}

function earlier(detail: Detail): string[] {
  const { before = [] } = detail;
  const share = describeShare(detail);
  if (!share) return [];
  const lines = before.slice(0, MOST_LISTED).map((attacker) => {
    const [, ...assumed] = assumedFor(detail, attacker, null);
    return `${attacker.name}: ${assumed.join(" · ")}`;
  });
  return [share, ...bullets(firstLines(lines, MOST_LISTED, before.length))];
}

export function resultText(detail: Detail, followUps: FollowUps): string {
  return paragraphs([
    answer(detail, followUps),
    [[...assumedForAll(detail), describeSource(detail.outcome)].join(" · ")],
    earlier(detail),
    ...attackerBlocks(detail),
    [...targetText(detail), ...bullets([describeOrder(detail) ?? []].flat())],
    notCounted(detail.leftOut),
  ]);
}
