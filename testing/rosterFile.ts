// Small invented rosters as New Recruit writes them, for tests that need several versions of a list.
import { profile } from "./rosters";

interface ListedUnit {
  name: string;
  points?: number;
  /** The name of the unit that it joins. */
  leads?: string;
  /** Leaves out its stat line. */
  faulty?: boolean;
  /** Printed on its gun. */
  keywords?: string;
}

function selection({ name, points = 100, leads, faulty, keywords = "-" }: ListedUnit): object {
  const gun = { Range: '24"', A: "2", BS: "3+", S: "4", AP: "0", D: "1", Keywords: keywords };
  const profiles = [profile("Carbine", "Ranged Weapons", gun)];
  return {
    id: name,
    name,
    type: "model",
    number: 1,
    costs: [{ name: "pts", value: points }],
    profiles: faulty ? [] : [profile(name, "Unit", { T: "4", SV: "3+", W: "5" })],
    selections: faulty ? [] : [{ name: "Carbine", type: "upgrade", number: 1, profiles }],
    associations: leads ? [{ type: "outgoing", to: leads, name: "Leading", action: "group" }] : [],
  };
}

export function rosterFile(title: string, units: (string | ListedUnit)[], edition: 10 | 11 = 10) {
  const selections = units.map((unit) =>
    selection(typeof unit === "string" ? { name: unit } : unit),
  );
  const gameSystemId = `sys-352e-adc2-7639-${edition === 10 ? "d6a9" : "d610"}`;
  const roster = { name: title, gameSystemId, forces: [{ selections }] };
  const buffer = Buffer.from(JSON.stringify({ roster }));
  return { name: "roster.json", mimeType: "application/json", buffer };
}
