// A library seen as units. Each piece is worked out when it is first asked for.
import { memoized } from "../memo";
import { profileKey } from "../names";
import type { Attacker, Defender, Kind, Library, Profile } from "../profile";
import { type Attachments, hostsOf, joinedParts, refusalToLead } from "./attachments";
import { resolveAttacker } from "./attacker";
import { resolveDefender } from "./defender";
import { type Part, armyKey, partsOf, pointsOf } from "./parts";
import { type ArmyRecord, recordOf } from "./record";
import { type Offer, type Unit, mainProfile, unitFrom } from "./unit";

export interface Army {
  name: string;
  /** Of the parts that have points; null if none has. */
  points: number | null;
  parts: Part[];
}

/** Its lists hold each joined unit, resolved at full strength, in the place of its parts. */
export interface Units extends Library {
  /** In the order of their names. */
  readonly armies: readonly Army[];
  /** These take the id of any part's profile, in either role. */
  unitOf: (id: string) => Unit | undefined;
  partOf: (id: string) => Part | undefined;
  /** The part that it leads. */
  hostOf: (id: string) => Part | undefined;
  /** Why the one can't lead the other, or null if it can. */
  refusalToAttach: (leaderId: string, hostId: string) => string | null;
}

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

function armiesOf(library: Library): Army[] {
  const armies = new Map<string, Army>();
  partsOf(library).byKey.forEach((part) => {
    if (part.army === null) return;
    const key = armyKey(part.army);
    const army = armies.get(key) ?? { name: part.army, points: null, parts: [] };
    const points = pointsOf(part);
    if (points !== null) army.points = (army.points ?? 0) + points;
    army.parts.push(part);
    armies.set(key, army);
  });
  return [...armies].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, army]) => army);
}

function index(library: Library, attachments: Attachments): Units {
  const anyHas = (field: "army" | "leads"): boolean =>
    [library.attackers, library.defenders].some((list) => list.some((profile) => profile[field]));
  const partOf = (id: string): Part | undefined => partsOf(library).byId.get(id);
  const hosts = once(() =>
    anyHas("leads") || Object.keys(attachments).length > 0
      ? hostsOf(partsOf(library), attachments)
      : new Map<Part, Part>(),
  );
  const offersIn = memoized(({ army, rules }: ArmyRecord): Offer[] =>
    rules.flatMap((rule) => {
      if (rule.bearer === null) return { rule };
      const bearer = partsOf(library).byKey.get(profileKey({ name: rule.bearer, army }));
      return bearer ? { rule, bearer } : [];
    }),
  );
  const unitWith = (parts: Part[]): Unit => {
    const record = parts[0].army === null ? undefined : recordOf(library, parts[0].army);
    return unitFrom(parts, record && offersIn(record));
  };
  const joined = once(() => {
    const units = joinedParts(hosts()).map(unitWith);
    return new Map(units.flatMap((unit) => unit.parts.map((part) => [part, unit] as const)));
  });
  const lone = new Map<Part, Unit>();

  function listed<P extends Profile>(
    profiles: readonly P[],
    kind: Kind,
    resolve: (unit: Unit) => P | null | undefined,
  ): readonly P[] {
    if (hosts().size === 0) return profiles;
    return profiles.flatMap((profile) => {
      const part = partOf(profile.id);
      const unit = part && joined().get(part);
      if (!unit) return profile;
      return mainProfile(unit, kind) === profile ? (resolve(unit) ?? []) : [];
    });
  }
  const attackers = once(() => listed<Attacker>(library.attackers, "attacker", resolveAttacker));
  const defenders = once(() =>
    listed<Defender>(library.defenders, "defender", (unit) => resolveDefender(unit)?.defender),
  );
  const armies = once(() => (anyHas("army") ? armiesOf(library) : []));

  return {
    get attackers() {
      return attackers();
    },
    get defenders() {
      return defenders();
    },
    get armies() {
      return armies();
    },
    partOf,
    unitOf(id) {
      const part = partOf(id);
      if (!part) return undefined;
      if (!joined().has(part) && !lone.has(part)) lone.set(part, unitWith([part]));
      return joined().get(part) ?? lone.get(part);
    },
    hostOf(id) {
      const part = partOf(id);
      return part && hosts().get(part);
    },
    refusalToAttach(leaderId, hostId) {
      const [leader, host] = [partOf(leaderId), partOf(hostId)];
      return leader && host ? refusalToLead(leader, host, hosts()) : "the unit has been deleted";
    },
  };
}

const AS_STORED: Attachments = {};
const indexes = memoized((library: Library) =>
  memoized((links: Attachments) => index(library, links)),
);

/** The same object for the same arguments, so it can be called in a selector. */
export function unitsOf(library: Library, attachments: Attachments = AS_STORED): Units {
  return indexes(library)(attachments);
}
