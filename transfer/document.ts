import { z } from "zod";
import { isRecord } from "../models/fields";
import { respell, spellingsOf } from "./keys";
import { FORMAT_VERSION, ImportRefused } from "./limits";

/** One JSON file's records, not yet checked. */
export interface Records {
  attackers: unknown[];
  defenders: unknown[];
  armyRules: unknown[];
}

const SHAPE = `{"version": ${FORMAT_VERSION}, "attackers": […], "defenders": […]}`;
const RULES_SHAPE = `"armyRules": [{"army": …, "name": …, "attacker": […]}]`;
const TOP_KEYS = spellingsOf(
  z.object({
    version: z.unknown(),
    attackers: z.unknown(),
    defenders: z.unknown(),
    armyRules: z.unknown(),
  }),
);

function list(value: unknown, key: string): unknown[] {
  const records = value ?? [];
  if (!Array.isArray(records))
    throw new ImportRefused(
      `"${key}" must be a list, as in ${key === "armyRules" ? RULES_SHAPE : SHAPE}.`,
    );
  return records;
}

/** The records of a file in the app's own format. */
export function readDocument(json: unknown): Records {
  const top = respell(json, TOP_KEYS);
  const {
    version = FORMAT_VERSION,
    attackers,
    defenders,
    armyRules,
    ...others
  } = isRecord(top) ? top : {};
  // The validator's output lists what it passed over and fielded, and can itself be imported.
  const otherKey = Object.keys(others).find(
    (key) =>
      !(key === "invalid"
        ? Array.isArray(others[key])
        : key === "fielded" && isRecord(others[key])),
  );
  const holdsProfiles = [attackers, defenders, armyRules].some((each) => each !== undefined);
  const number = typeof version === "string" ? Number(version) : version;

  // A later format may have other keys, so its version is the first thing to report.
  if (typeof number === "number" && number > FORMAT_VERSION) {
    const cause = holdsProfiles
      ? "Update the app"
      : "It is from a newer app, or not a profile file";
    throw new ImportRefused(
      `The file has version ${number}, and this app reads version ${FORMAT_VERSION}. ${cause}.`,
    );
  }
  if (!holdsProfiles) {
    throw new ImportRefused(
      `This JSON is not a profile file or a roster: it has no "attackers", "defenders" or "roster". Expected ${SHAPE}, or New Recruit’s JSON export.`,
    );
  }
  if (number !== FORMAT_VERSION) {
    throw new ImportRefused(`"version" must be ${FORMAT_VERSION}.`);
  }
  if (otherKey !== undefined) {
    throw new ImportRefused(`Unknown key "${otherKey}" at the top of the file. Expected ${SHAPE}.`);
  }
  return {
    attackers: list(attackers, "attackers"),
    defenders: list(defenders, "defenders"),
    armyRules: list(armyRules, "armyRules"),
  };
}
