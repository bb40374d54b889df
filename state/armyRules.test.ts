// Army rules and lessons through storage, files and a restart.
import { disk, openDatabaseAsync } from "expo-sqlite";
import { simulate, mulberry32 } from "../engine";
import { unitsOf, resolveAttacker, resolveDefender } from "../models/army";
import { armyRuleSchema } from "../models/army/armyRule";
import { STEPS, migrate } from "../storage/migrations";
import { files } from "../testing/fileSystem";
import { launch } from "../testing/store";
import {
  EMPTY,
  LATER,
  ability,
  edited,
  fileOf,
  gun,
  imported,
  plain,
  roster,
  unit,
} from "../testing/updates";
import { findMatches } from "../transfer/merge";
import { readImport } from "../transfer/read";
import { deleteArmy } from "./armies";
import { deleteAllData, exportArmy, exportProfiles } from "./data";
import { changeLibrary, discardSetAside, importProfiles, saveProfile } from "./profiles";
import { importRosters } from "./rosters";
import { selectConfig } from "./simulationSelectors";
import { createStore } from "./store";

const rule = (name, more) =>
  armyRuleSchema.parse({ name, text: `${name} text`, attacker: [ability(name)], ...more });
const libraryOf = (store) => store.getState().library;
const rulesIn = (store) => libraryOf(store).armyRecords.flatMap(({ rules }) => rules);
const bring = (store, list, updates = false) =>
  store.dispatch(importRosters(fileOf(list), { armies: [{ name: list.name, updates }] }));
const setRules = (store, rules) =>
  store.dispatch(
    changeLibrary(({ armyRecords }) => ({ armyRecords: [{ ...armyRecords[0], rules }] })),
  );
const lastExport = () => readImport([...files.values()].at(-1));
const RULES = [rule("Oath"), rule("Aura", { bearer: "B", units: ["FLY"] })];

async function withArmy() {
  const store = await launch();
  await bring(store, roster("Mine", plain("AB"), { rules: RULES }));
  return store;
}

describe("files", () => {
  test("an army's export carries its rules alone, with Skip and Replace", async () => {
    const first = await withArmy();
    await bring(first, roster("Theirs", plain("C"), { rules: [rule("Other")] }));
    await first.dispatch(exportArmy(unitsOf(libraryOf(first)).armies[0]));
    const file = await lastExport();
    await disk.wipe();
    const store = await launch(file);
    expect(rulesIn(await launch())).toEqual(RULES);
    const own = [rule("Oath", { text: "Edited" }), rule("Own")];
    await setRules(store, own);
    expect(findMatches(file, libraryOf(store))).toMatchObject({
      fresh: 1,
      rules: [{ name: "Oath" }],
    });
    await store.dispatch(importProfiles(file, "skip"));
    expect(rulesIn(store)).toEqual([...own, RULES[1]]);
    await store.dispatch(importProfiles(file, "replace"));
    expect(rulesIn(store)).toEqual([own[1], ...RULES]);
  });

  test("the rescue export has them", async () => {
    await withArmy();
    await createStore().dispatch(exportProfiles());
    expect((await lastExport()).armyRules).toMatchObject(RULES);
  });

  test.each([
    [{ army: undefined }, "army: Enter the name of its army"],
    [{ army: "Nobody" }, 'No profile is in the army "Nobody"'],
    [{ bearer: "Z" }, 'Mine has no unit "Z"'],
    [{ efects: {} }, 'Unknown key "efects"'],
    [{ defender: [{ name: "Ward", effects: { fnp: 9 } }] }, 'defender "Ward", effects.fnp'],
  ])("the bad rule %j is named, and the rest arrive", async (fault, reason) => {
    const armyRules = [
      { army: "Mine", name: "Bad", ...fault },
      { ARMY: "mine", name: "Good" },
    ];
    const file = await readImport(
      Buffer.from(JSON.stringify({ armyRules })),
      roster("Mine", plain("A")),
    );
    expect(file).toMatchObject({
      armyRules: [{ name: "Good" }],
      invalid: [{ name: "Bad", reason: expect.stringContaining(reason) }],
    });
  });
});

test.each([
  ["a bad rule", (body) => body.replace('"units":["FLY"]', '"units":{}'), [RULES[0]]],
  ["a bad unit", (body) => body.replace('"models":5', '"models":-5'), RULES],
  ["its end cut off", (body) => body.slice(0, body.indexOf("FLY")), [RULES[0]]],
  ["nothing left", () => "null", undefined],
])("a record with %s is set aside, and keeps its sound rules", async (_, damage, rules) => {
  await withArmy();
  const body = damage(disk.database.exec("SELECT body FROM armies")[0].values[0][0]);
  disk.database.run("UPDATE armies SET body = ?", [body]);
  let store;
  for (let time = 0; time < 2; time++) {
    store = await launch();
    expect(store.getState().notice.text).toContain("Set aside as damaged: Rules and list of");
    expect(store.getState().setAside).toMatchObject([{ body }]);
    expect(libraryOf(store).armyRecords?.[0].rules).toEqual(rules);
    expect(libraryOf(store).attackers).toHaveLength(2);
  }
  await store.dispatch(discardSetAside(store.getState().setAside.map(({ id }) => id)));
  expect((await launch()).getState()).toMatchObject({ notice: null, setAside: [] });
});

describe("teach once", () => {
  const unread = ability("Riddle", { effects: {}, enabled: false });
  const squad = { abilities: [unread], weapons: [{ ...gun, name: "Zapper" }] };
  const list = (name) => roster(name, { A: squad, B: squad });
  const effects = (store, kind = "attackers") =>
    libraryOf(store)[kind].map(({ abilities }) => abilities[0]?.effects);
  const edit = (store, fields) => {
    const profile = unit(libraryOf(store), "A");
    return store.dispatch(
      saveProfile({ ...profile, abilities: [{ ...profile.abilities[0], ...fields }] }, profile.id),
    );
  };
  let store;
  beforeEach(async () => {
    store = await launch();
    await bring(store, list("Mine"));
  });

  test("effects, corrections and their removal follow, but a switch does not", async () => {
    for (const given of [{ hitMod: 1 }, { woundMod: 1 }]) {
      await edit(store, { effects: given });
      expect(effects(store)).toEqual([given, given]);
    }
    await edit(store, { enabled: true });
    expect(unit(libraryOf(store), "B").abilities[0].enabled).toBe(false);
    await edit(store, { effects: {} });
    await bring(store, list("Later"));
    expect(effects(await launch())).toEqual([{}, {}, {}, {}]);
  });

  test("a lesson outlives its army, unreadably, until all data is deleted", async () => {
    await edit(store, { effects: { hitMod: 1 }, weapons: ["Zapper"] });
    await store.dispatch(deleteArmy("Mine"));
    expect(JSON.stringify(disk.database.exec("SELECT body FROM preferences"))).not.toMatch(
      /riddle|zapper/i,
    );
    store = await launch();
    await bring(store, list("Later"));
    expect(unit(libraryOf(store), "B").abilities).toEqual([
      { ...unread, effects: { hitMod: 1 }, weapons: ["Zapper"] },
    ]);
    await store.dispatch(deleteAllData());
    await bring(store, list("Last"));
    expect(effects(await launch())).toEqual([{}, {}]);
  });

  test("an effect that belongs on the other role is taught there", async () => {
    await edit(store, { effects: { fnp: 5 } });
    await bring(store, list("Mine"), true);
    expect(effects(store, "defenders")).toEqual([{ fnp: 5 }, { fnp: 5 }]);
    expect(effects(store)).toEqual([undefined, undefined]);
  });

  test("a lesson is no edit that keeps a dropped unit, and a file does not undo it", async () => {
    await edit(store, { effects: { hitMod: 1 } });
    await store.dispatch(importProfiles(list("Mine"), "replace"));
    await bring(store, roster("Mine", { A: squad }), true);
    expect(effects(store)).toEqual([{ hitMod: 1 }]);
  });

  test("a rule is taught too, with who gets it", async () => {
    const rules = [rule("Creed", { attacker: [] })];
    await bring(store, roster("Mine", plain("A"), { rules }), true);
    const taught = rule("Creed", { units: ["FLY"] });
    await setRules(store, [taught]);
    await store.dispatch(
      importProfiles(
        { ...roster("Filed", plain("A")), armyRules: [{ ...rules[0], army: "Filed" }] },
        "skip",
      ),
    );
    await bring(store, roster("Later", plain("A"), { rules }));
    expect(rulesIn(await launch())).toEqual([taught, taught, taught]);
  });
});

describe("an army with copies, from the second release", () => {
  const rally = ability("Rally", { when: "leading", effects: { woundMod: 1 } });
  const copies = [
    ability("Oath", { effects: { hitMod: 1 } }),
    ability("Oath (2)", { text: "Oath text", effects: { apMod: 1 } }),
    ability("Old detachment", { effects: { attacksMod: 1 } }),
    ability("Own", { text: "", enabled: false }),
    rally,
  ];
  const units = {
    A: { abilities: [ability("Fury"), ...copies] },
    B: { abilities: copies },
    C: { abilities: copies, leads: "B" },
  };

  async function storedWith(touch) {
    const list = roster("Mine", units);
    for (const each of list.defenders) each.abilities = [ability("Oath", { effects: { fnp: 5 } })];
    const { attackers, defenders } = touch(imported(EMPTY, list));
    await migrate(await openDatabaseAsync(), STEPS.slice(0, 5));
    for (const profile of [...attackers, ...defenders]) {
      const abilities = profile.abilities.map(({ switch: _, fact, pick, ...old }) => old);
      const row = [
        profile.id,
        profile.weapons ? "attacker" : "defender",
        JSON.stringify({ ...profile, abilities }),
      ];
      disk.database.run("INSERT INTO profiles VALUES (?, ?, ?)", row);
    }
    return { attackers, defenders };
  }
  const allEdited = (library) =>
    [..."ABC"].reduce((all, name) => edited(all, name, { updatedAt: LATER }), library);

  test("keeps every figure, with each rule stored once", async () => {
    const before = await storedWith((library) => library);
    const store = await launch();
    const config = { ...selectConfig(store.getState()), iterations: 1000 };
    const figures = (library) => {
      const both = ["A", "B"].map((name) => unitsOf(library).unitOf(unit(library, name).id));
      return both.flatMap((one) =>
        both.map((other) => {
          const [attacker, { defender }] = [resolveAttacker(one), resolveDefender(other)];
          const ids = { attackerIds: [attacker.id], defenderIds: [defender.id] };
          return simulate({ ...config, ...ids }, [attacker], [defender], mulberry32(1));
        }),
      );
    };
    expect(store.getState().notice).toBeNull();
    expect(
      rulesIn(store).map(({ name, attacker, defender }) => [
        name,
        attacker.length,
        defender.length,
      ]),
    ).toEqual([
      ["Oath", 2, 1],
      ["Old detachment", 1, 0],
      ["Own", 1, 0],
    ]);
    expect(unit(libraryOf(store), "A").abilities).toEqual([ability("Fury"), rally]);
    expect(figures(libraryOf(store))).toEqual(figures(before));
    expect(figures({ ...libraryOf(store), armyRecords: [] })).not.toEqual(figures(before));
  });

  test("a text that was misread is read afresh, even as not counted", async () => {
    await storedWith((library) => library);
    const store = await launch();
    const rules = [rule("Oath", { attacker: [] })];
    await bring(store, roster("Mine", plain("ABC"), { rules }), true);
    expect(rulesIn(store)[0]).toEqual(rules[0]);
  });

  test.each([
    ["as imported", (library) => library, []],
    ["with every unit edited", allEdited, ["Old detachment"]],
  ])("%s, it takes its roster again", async (_, touch, keptOff) => {
    await storedWith(touch);
    const store = await launch();
    const rules = [rule("Oath"), rule("New detachment")];
    await bring(store, roster("Mine", plain("ABC"), { rules }), true);
    const isOn = ({ attacker }) => attacker.some(({ enabled }) => enabled);
    expect(rulesIn(store).filter(isOn)).toEqual(rules);
    expect(
      rulesIn(store)
        .filter((each) => !isOn(each))
        .map(({ name }) => name),
    ).toEqual([...keptOff, "Own"]);
    expect(JSON.stringify(libraryOf(store).attackers)).not.toContain("Oath");
  });
});
