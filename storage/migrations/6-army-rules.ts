// An army's rules were copies on each of its profiles. Now they are stored once, with the army.
import type { SQLiteDatabase } from "expo-sqlite";
import { nameKey, splitNumber } from "../../models/names";
import { type ProfileRow, batchesOf, parsed, run, writeRows } from "../sql";

const KINDS = ["attacker", "defender"] as const;

interface OldAbility {
  name: string;
  text: string;
  when: string | null;
  effects: object;
  fact: string | null;
}

interface Member extends ProfileRow {
  profile: { army: string; abilities: OldAbility[]; createdAt: string; updatedAt: string };
}

type Rule = Pick<OldAbility, "name" | "text"> &
  Record<(typeof KINDS)[number], OldAbility[]> & { units: string[]; bearer: null };

function print({ effects, ...rest }: OldAbility): string {
  return JSON.stringify([effects ?? {}, rest].map((fields) => Object.entries(fields).sort()));
}

/** Those that each of them has exactly once. One that needs a leader is its bearer's own. */
function commonTo(members: Member[]): OldAbility[] {
  if (members.length < 2) return [];
  return members[0].profile.abilities.filter((ability) => {
    const wanted = print(ability);
    const isIt = (each: OldAbility): boolean =>
      each.name === ability.name && print(each) === wanted;
    return (
      ability.when !== "leading" &&
      members.every(({ profile }) => profile.abilities.filter(isIt).length === 1)
    );
  });
}

/** A part named "Name (2)" joins its rule, and keeps the switch that it had by that name. */
function addTo(rules: Rule[], kind: (typeof KINDS)[number], ability: OldAbility): Rule {
  const { name, text } = ability;
  const named = (wanted: string): Rule | undefined =>
    rules.find((rule) => nameKey(rule.name) === nameKey(wanted));
  const whole = named(splitNumber(name).stem);
  const isPart = !!whole && text !== "" && whole.text === text && whole !== named(name);
  const blank = { name, text, units: [], bearer: null, attacker: [], defender: [] };
  const rule: Rule = (isPart ? whole : named(name)) ?? blank;
  if (rule === blank) rules.push(rule);
  rule.text ||= text;
  rule[kind].push(isPart ? { ...ability, name: rule.name, fact: name } : ability);
  return rule;
}

async function gatherRules(connection: SQLiteDatabase, members: Member[]): Promise<void> {
  const rules: Rule[] = [];
  const listed = new Set<Rule>();
  for (const kind of KINDS) {
    const ofKind = members.filter((member) => member.kind === kind);
    const common = commonTo(ofKind);
    if (common.length === 0) continue;
    // Copying to the whole army marked all but one profile as edited, which an import does not.
    const unedited = ofKind.filter(({ profile }) => profile.createdAt === profile.updatedAt);
    for (const ability of common) {
      const rule = addTo(rules, kind, ability);
      if (unedited.length > 1 && ability.text !== "") listed.add(rule);
    }
    const taken = new Set(common.map(print));
    const rows = ofKind.map(({ id, profile }) => {
      const abilities = profile.abilities.filter((each) => !taken.has(print(each)));
      return { id, kind, body: JSON.stringify({ ...profile, abilities }) };
    });
    for (const batch of batchesOf(rows)) await writeRows(connection, batch);
  }
  if (rules.length === 0) return;
  const id = `army of ${members[0].id}`;
  const record = { id, army: members[0].profile.army, rules, listedRules: [...listed], units: [] };
  await run(connection, "INSERT INTO armies (id, body) VALUES (?, ?)", [
    id,
    JSON.stringify(record),
  ]);
}

export async function storeRulesOnce(connection: SQLiteDatabase): Promise<void> {
  const rows = await connection.getAllAsync<ProfileRow>(
    `SELECT id, kind, body FROM profiles WHERE instr(body, '"army":"') > 0`,
  );
  const armies = new Map<string, Member[]>();
  const isSound = (each?: OldAbility): boolean =>
    typeof each?.name === "string" && typeof each.text === "string";
  for (const row of rows) {
    const profile = parsed(row.body) as Member["profile"] | undefined;
    // A damaged profile stays as it is.
    if (typeof profile?.army !== "string" || !Array.isArray(profile.abilities)) continue;
    if (!profile.abilities.every(isSound)) continue;
    const members = armies.get(nameKey(profile.army)) ?? [];
    members.push({ ...row, profile });
    armies.set(nameKey(profile.army), members);
  }
  for (const members of armies.values()) await gatherRules(connection, members);
}
