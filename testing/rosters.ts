// Builds rosters of invented units, in the shape of a list builder's JSON.
import { type Roster, readRoster } from "../transfer/roster";
import { parseRosterXml } from "../transfer/roster/xml";
import { atOnce } from "../transfer/steps";

type Raw = Record<string, unknown>;

export function profile(
  name: string,
  typeName: string,
  stats: Record<string, string | number>,
): Raw {
  const characteristics = Object.entries(stats).map(([key, value]) => ({
    name: key,
    $text: `${value}`,
  }));
  return { name, typeName, characteristics };
}

export function line(name: string, stats: Record<string, string | number> = {}): Raw {
  return profile(name, "Unit", { T: 4, SV: "3+", W: 2, ...stats });
}

export function ability(name: string, Description: string): Raw {
  return profile(name, "Abilities", { Description });
}

export function gun(
  name: string,
  Keywords = "-",
  stats: Record<string, string | number> = {},
): Raw {
  return profile(name, "Ranged Weapons", {
    A: 2,
    BS: "3+",
    S: 4,
    AP: -1,
    D: 1,
    Keywords,
    ...stats,
  });
}

export function blade(name: string, Keywords = "-"): Raw {
  return profile(name, "Melee Weapons", { A: 3, WS: "3+", S: 5, AP: 0, D: 1, Keywords });
}

export function gear(number: number, ...profiles: Raw[]): Raw {
  return { type: "upgrade", name: profiles[0].name, number, profiles };
}

export function keywords(...names: string[]): Raw {
  return { categories: names.map((name) => ({ name })) };
}

export function model(name: string, number: number, selections: Raw[], more: Raw = {}): Raw {
  return { type: "model", name, number, profiles: [line(name)], selections, ...more };
}

export function squad(name: string, selections: Raw[], more: Raw = {}): Raw {
  return { type: "unit", name, number: 1, selections, ...more };
}

export function roster(selections: Raw[], edition = 10): { roster: Raw } {
  const gameSystemName = `Warhammer 40,000 ${edition}th Edition`;
  return { roster: { name: "Test army", gameSystemName, forces: [{ selections }] } };
}

export function readRosterJson(json: unknown): Roster {
  return atOnce(readRoster(json));
}

export function readRosterXml(text: string): Roster {
  return readRosterJson(atOnce(parseRosterXml(text)));
}
