// Led units as a player meets them: imported, hurt, and set up for one attack.
import { solveTogether } from "../engine";
import cases from "../fixtures/unit-cases.json";
import { unitsOf, whatIsLeft, withCasualties } from "../models/army";
import { toAttacker, toDefender } from "../models/stamp";
import { stamp } from "../testing/profiles";
import { readImport } from "../transfer/read";
import { attackOf } from "./attack";

const fileOf = (json) => readImport(Buffer.from(JSON.stringify(json)));
/** What the player says, where a case asks for it. */
const CHOICES = { Surgeon: "precisionAt", Shields: "hitFirst" };

test.each(cases)("$kind", async (each) => {
  const files = [
    await fileOf(each.input),
    ...(each.roster ? (await fileOf(each.roster)).rosters : []),
  ];
  const library = {
    attackers: files.flatMap(({ attackers }) => attackers.map((draft) => toAttacker(draft, stamp))),
    defenders: files.flatMap(({ defenders }) => defenders.map((draft) => toDefender(draft, stamp))),
  };
  const fielded = (profiles, name, lost = []) => {
    const unit = unitsOf(library).unitOf(profiles.find((profile) => profile.name === name).id);
    const chosen = whatIsLeft(unit).lines.filter((line) => line.name in CHOICES);
    const allocation = Object.fromEntries(chosen.map((line) => [CHOICES[line.name], line.key]));
    return { unit, overlay: withCasualties(unit, { ...each.situation, allocation }, lost) };
  };
  const { situation, attackers, defender } = attackOf(
    each.situation,
    [[fielded(library.attackers, each.attacker, each.attackerLost)]],
    fielded(library.defenders, each.target, each.targetLost),
  );
  const result = solveTogether(situation, attackers, defender);
  expect(each.figure.split(".").reduce((part, key) => part[key], result)).toBeCloseTo(
    each.right,
    9,
  );
});
