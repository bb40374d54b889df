import type { z } from "zod";
import {
  type Draft,
  type Drafts,
  type Library,
  attackerSchema,
  defenderSchema,
} from "../models/profile";
import { firstLines, formatCount } from "../utils/format";
import { createPacer } from "../utils/pacing";
import { type FiledRule, filedRuleSchema, placeCheck, withoutRepeats } from "./armyRules";
import type { Records } from "./document";
import { stepsOf } from "./files";
import { ImportRefused, MAX_INVALID, MAX_PROFILES, MAX_ROSTERS, TooLarge } from "./limits";
import { createChecker } from "./records";
import { settleRepeats } from "./repeats";
import type { Roster } from "./roster/types";
import { type Runner, atOnce } from "./steps";

const MAX_CAUSES = 5;

/** A record, or a file within a ZIP, that is passed over. */
export interface Invalid {
  name: string;
  /** Such as "attacker 3", or "army.json, attacker 3" within a ZIP. */
  place: string;
  reason: string;
}

interface Found extends Drafts {
  armyRules: FiledRule[];
  invalid: Invalid[];
  /** Files in a ZIP that are neither profiles nor a roster, and were not named as such. */
  skipped: Invalid[];
  /** Their units are not among the drafts, as each army has yet to be given its name. */
  rosters: Roster[];
}

export interface Reading extends Found {
  repeats: number;
  renamed: string[];
}

function checkCounts({ attackers, defenders, armyRules, invalid, rosters }: Found): void {
  if (rosters.length > MAX_ROSTERS) {
    throw new TooLarge(`One import can hold ${MAX_ROSTERS} rosters at most.`);
  }
  if (invalid.length > MAX_INVALID) {
    const { place, reason } = invalid[0];
    const limit = formatCount(MAX_INVALID);
    throw new TooLarge(`Over ${limit} records are invalid. First, ${place}: ${reason}`);
  }
  if (attackers.length + defenders.length + armyRules.length > MAX_PROFILES) {
    throw new TooLarge(`One import can hold ${formatCount(MAX_PROFILES)} profiles at most.`);
  }
}

/** Adds one file's records to `found`. `onRecord` gives a pause to await, if one is due. */
async function checkRecords(
  file: string,
  records: Records,
  found: Found,
  onRecord: (share: number) => Promise<void> | null,
): Promise<void> {
  const total = records.attackers.length + records.defenders.length + records.armyRules.length;
  let done = 0;
  const checkAll = async <T extends Draft | FiledRule>(
    kind: string,
    list: unknown[],
    schema: z.ZodType<T>,
    drafts: T[],
  ): Promise<void> => {
    const check = createChecker(schema);
    for (let index = 0; index < list.length; index++) {
      const checked = check(list[index]);
      if ("draft" in checked) drafts.push(checked.draft);
      else {
        const place = `${file && `${file}, `}${kind} ${index + 1}`;
        const name = checked.name ?? `Unnamed ${kind}`;
        found.invalid.push({ name, place, reason: checked.reason });
      }
      checkCounts(found);
      const pause = onRecord(++done / total);
      if (pause) await pause;
    }
  };
  await checkAll("attacker", records.attackers, attackerSchema, found.attackers);
  await checkAll("defender", records.defenders, defenderSchema, found.defenders);
  await checkAll("army rule", records.armyRules, filedRuleSchema, found.armyRules);
}

/** A rule's army and bearer can be in any file of the import, or stored already. */
function dropUnplaced(found: Found, library?: Library): void {
  if (found.armyRules.length === 0) return;
  const { attackers = [], defenders = [] } = library ?? {};
  const check = placeCheck([...found.attackers, ...found.defenders, ...attackers, ...defenders]);
  found.armyRules = found.armyRules.filter((rule) => {
    const reason = check(rule);
    if (reason) found.invalid.push({ name: rule.name, place: "army rule", reason });
    return !reason;
  });
}

/** For a ZIP with no profile file and no roster that can be read, such as another game's `.rosz`. */
function refusalOf({ invalid, skipped }: Found): ImportRefused {
  if (invalid.length === 1) return new ImportRefused(invalid[0].reason);
  const causes = [...invalid, ...skipped].map(({ name, reason }) => `${name}: ${reason}`);
  const lead = "The ZIP holds no .json file of profiles and no roster that can be imported.";
  return new ImportRefused([lead, ...firstLines(causes, MAX_CAUSES)].join("\n\n"));
}

/** Reads profiles and rosters, alone or in a ZIP. Throws only `ImportRefused` for a bad file. */
export async function readImport(
  bytes: Uint8Array,
  library?: Library,
  onProgress?: (share: number) => void,
  run: Runner = atOnce,
): Promise<Reading> {
  const steps = await stepsOf(bytes);
  const pace = createPacer();
  const found: Found = {
    attackers: [],
    defenders: [],
    armyRules: [],
    invalid: [],
    skipped: [],
    rosters: [],
  };
  let metProfileFile = false;

  for (const [index, step] of steps.entries()) {
    const advance = (share: number): Promise<void> | null => {
      const pause = pace();
      if (pause) onProgress?.((index + share) / steps.length);
      return pause;
    };
    await advance(0);
    for (const file of await step(run)) {
      if ("roster" in file) found.rosters.push(file.roster);
      else if ("records" in file) {
        metProfileFile = true;
        await checkRecords(file.name, file.records, found, advance);
      } else {
        metProfileFile ||= file.kind === "json";
        const { name, reason, kind } = file;
        found[kind === "stray" ? "skipped" : "invalid"].push({
          name,
          place: "file in the ZIP",
          reason,
        });
      }
      checkCounts(found);
    }
  }
  if (!metProfileFile && found.rosters.length === 0) throw refusalOf(found);

  dropUnplaced(found, library);
  const armyRules = withoutRepeats(found.armyRules);
  const attackers = await settleRepeats(found.attackers, library?.attackers);
  const defenders = await settleRepeats(found.defenders, library?.defenders);
  return {
    attackers: attackers.drafts,
    defenders: defenders.drafts,
    armyRules,
    invalid: found.invalid,
    skipped: found.skipped,
    rosters: found.rosters,
    repeats: attackers.repeats + defenders.repeats + found.armyRules.length - armyRules.length,
    renamed: [...attackers.renamed, ...defenders.renamed],
  };
}
