// Teach once: effects that the player gives to a text serve all that has its name and text.
import { type Part, partsOf, rolesOf } from "../army/parts";
import { type LibraryChange, recordsAfter } from "../army/record";
import { type Library, type Profile, isAttacker } from "../profile";
import {
  type Lesson,
  type Lessons,
  type Passage,
  follows,
  hasEffects,
  lessonKey,
  lessonOf,
} from "./lesson";
import { passagesOf, revised } from "./passages";
import { teacherOf } from "./teach";

type Edit = [before: readonly Passage[], after: readonly Passage[]];

function libraryAfter(library: Library, { write = [], deleteIds = [] }: LibraryChange): Library {
  const gone = new Set([...deleteIds, ...write.map(({ id }) => id)]);
  const kept = [...library.attackers, ...library.defenders].filter(({ id }) => !gone.has(id));
  const all = [...kept, ...write];
  return { attackers: all.filter(isAttacker), defenders: all.filter((each) => "save" in each) };
}

function editsIn(library: Library, change: LibraryChange, after: () => Library): Edit[] {
  const ofUnits = (change.write ?? []).flatMap((profile): Edit[] => {
    const old = partsOf(library).byId.get(profile.id);
    const isEdited = old && !rolesOf(old).some(({ abilities }) => abilities === profile.abilities);
    const passages = isEdited ? passagesOf(old) : [];
    const next = passages.length > 0 && partsOf(after()).byId.get(profile.id);
    return next ? [[passages, passagesOf(next)]] : [];
  });
  const ofArmies = (change.armyRecords ?? []).map(({ id, rules }): Edit => {
    const old = library.armyRecords?.find((record) => record.id === id)?.rules ?? [];
    const only = (own: Passage[], others: Passage[]): Passage[] =>
      own.filter((rule) => rule.text !== "" && !others.includes(rule));
    return [only(old, rules), only(rules, old)];
  });
  return [...ofUnits, ...ofArmies];
}

function learned(known: Lessons, edits: Edit[]): Lessons {
  let lessons = known;
  for (const [before, after] of edits) {
    for (const old of before) {
      const alike = after.filter(({ text }) => text === old.text);
      const isRenamed = ({ name }: Passage): boolean => !before.some((each) => each.name === name);
      const next = alike.find(({ name }) => name === old.name) ?? alike.find(isRenamed);
      if (!next) continue;
      const key = lessonKey(old);
      const lesson: Lesson | undefined = known[key];
      const isNews = hasEffects(old)
        ? lesson && follows(old, lesson) && !follows(next, lesson)
        : hasEffects(next);
      if (!isNews) continue;
      lessons = { ...lessons, [key]: lessonOf(next, lesson) };
      if (!hasEffects(next)) delete lessons[key];
    }
  }
  return lessons;
}

/** Adds to a change what it teaches, and all that lessons, new or old, then do to the library. */
export function withLessons<Change extends LibraryChange>(
  library: Library,
  change: Change,
): Change {
  const { write = [], armyRecords = [] } = change;
  let made: Library | undefined;
  const after = (): Library => (made ??= libraryAfter(library, change));
  const known = library.lessons ?? {};
  const lessons = change.isImport ? known : learned(known, editsIn(library, change, after));
  const isNews = lessons !== known;
  if (!isNews && Object.keys(known).length === 0) return change;

  const teach = teacherOf(lessons, after().attackers, known);
  const { byId, byKey } = partsOf(after());
  const parts = new Set<Part>(
    isNews ? byKey.values() : write.flatMap(({ id }) => byId.get(id) ?? []),
  );
  const written = new Map<string, Profile>(write.map((profile) => [profile.id, profile]));
  for (const part of parts) {
    for (const role of rolesOf(revised(part, teach))) {
      if (!rolesOf(part).includes(role)) written.set(role.id, role);
    }
  }
  const records = (isNews ? recordsAfter(library, change) : armyRecords).flatMap((record) => {
    const rules = record.rules.map(teach);
    if (rules.some((rule, at) => rule !== record.rules[at])) return { ...record, rules };
    return armyRecords.includes(record) ? record : [];
  });
  return {
    ...change,
    write: [...written.values()],
    armyRecords: records,
    ...(isNews && { lessons }),
  };
}
