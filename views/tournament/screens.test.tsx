// Every sheet of Tournament Mode, as iOS and as Android.
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Dimensions, Platform, ScrollView } from "react-native";
import App from "../../App";
import { sampleProfiles } from "../../models/samples";
import { settingsChanged } from "../../state/events";
import { Player } from "../../testing/game";
import {
  PHONE,
  backButton,
  find,
  gone,
  layOut,
  see,
  settle,
  tap,
  type,
} from "../../testing/screens";

async function open(fontScale = 1) {
  const window = { ...PHONE, fontScale };
  Dimensions.set({ window, screen: window });
  const player = await Player.start(sampleProfiles(), "Frontier Company", "Ashen Host");
  player
    .pick("Flame team", "Elite guard")
    .store.dispatch(settingsChanged({ tournamentMode: true }));
  await player.restart();
  render(<App />);
  return player;
}

async function stored(player) {
  await act(() => player.restart());
  return player.table;
}

afterEach(() => jest.restoreAllMocks());

test("casualties, a leader and a modifier reach the stored game", async () => {
  const player = await open();
  await tap(/^Attacker casualties/);
  await layOut();
  await tap("Models left: 2", "radio");
  await gone(() => screen.queryByText("Models left"));
  await tap(/^Target casualties/);
  await tap("Leaders for this game");
  await tap(/Warlord/, "checkbox");
  await tap("More modifiers");
  await type("Search modifiers", "half damage");
  await tap(/^Half Damage/, "switch");
  expect((await stored(player)).fight.attack).toMatchObject({
    attackers: [{ models: 2 }],
    defender: {
      name: "Elite guard + Warlord",
      abilities: [{ name: "Grim resolve" }, { name: "-1 to wound" }, { name: "Half Damage" }],
    },
  });
});

test("focus fire and a command point", async () => {
  const player = await open();
  await tap(/re-roll.* from/);
  await tap(/First failed save/, "checkbox");
  await tap("Close");
  await tap("Add attackers");
  await tap(/Lancers/, "checkbox");
  await tap("Done");
  await see(/^Survivors fight back/);
  expect((await stored(player)).fight.attack.attackers).toMatchObject([
    { name: "Flame team", situation: { cpSaveReroll: true } },
    { name: "Lancers" },
  ]);
});

test("a new game, with a quick attacker against a picked target", async () => {
  const player = await open();
  await tap("New game");
  await tap("Skip");
  await tap(/Frontier Company/);
  await tap(/Pick a target/);
  await tap(/Rifle squad/);
  await tap(/Pick an attacker/);
  await tap("Set up a quick attacker");
  await tap("Use in this game");
  await stored(player);
  // Ten shots that hit on 3+, wound on 3+ and meet a 5+ save.
  expect(player.card.meanDamage).toBeCloseTo(80 / 27, 9);
});

test("with large system text the chips take one line that scrolls, and no label is cut", async () => {
  await open(2);
  await find("switch", /^\+1 to wound, \+/);
  const row = within(screen.getByTestId("toggle-row"));
  expect(row.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
  expect(row.getByText("+1 to wound").props.numberOfLines).toBeUndefined();
});

test("a plan's line reaches the card, and its result the stored game", async () => {
  const player = await open();
  await tap("Plan");
  await tap(/^Horde/, "checkbox");
  await tap("Show plan");
  await tap(/^Rifle squad.* at Horde/);
  await tap(/^Target casualties/);
  await tap("No damage");
  await settle();
  const { fight, game } = await stored(player);
  expect(fight.target.unit.name).toBe("Horde");
  expect(fight.fighters.map(({ unit }) => unit.name).join()).not.toContain("Rifle squad");
  expect(game.phase).toBe("shooting");
});

test("split fire reaches the stored game", async () => {
  const player = await open();
  const [{ count }] = player.table.fight.attack.attackers[0].weapons;
  await tap(/^Shooting: /);
  await find("button", "Done");
  fireEvent.press(screen.getAllByRole("button", { name: /^Decrease/ })[0]);
  expect((await stored(player)).fight.attack.attackers[0].weapons[0].count).toBe(count - 1);
});

test("a restart straight after a tap, before any timer has run, keeps the tap", async () => {
  await open();
  await tap(/^\+1 to wound/, "switch");
  screen.unmount();
  render(<App />);
  expect(await find("switch", /^\+1 to wound/)).toBeChecked();
  await see("Flame team");
});

(Platform.OS === "android" ? test : test.skip)(
  "Back closes the plan before it leaves the mode",
  async () => {
    const back = backButton();
    await open();
    await tap("Plan");
    await find("checkbox", /^Horde/);
    await back();
    expect(await find("switch", "Tournament Mode")).toBeChecked();
    await back();
    expect(await find("switch", "Tournament Mode")).not.toBeChecked();
  },
);
