// What a browser can't show: the keyboard, system text, Back, a full disk and the share sheet.
import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { disk } from "expo-sqlite";
import JSZip from "jszip";
import { readFileSync } from "node:fs";
import { Dimensions, Platform, ScrollView, StyleSheet, TextInput } from "react-native";
import App from "../App";
import { admitPress } from "../components/secondTap";
import { sampleProfiles } from "../models/samples";
import { File, USERS_FILE, files, offerFile } from "../testing/fileSystem";
import {
  KEYBOARD_HEIGHT,
  PHONE,
  backButton,
  field,
  find,
  keyboard,
  layOut,
  see,
  tab,
  tap,
  type,
} from "../testing/screens";
import { launch } from "../testing/store";
import { readImport } from "../transfer/read";

const IS_ANDROID = Platform.OS === "android";
const ROSTER = readFileSync("fixtures/rosters/mire-brood-11e.ros");

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const around = (node) => (node ? [node, ...around(node.parent)] : []);
const stored = async () => (await launch()).getState().library;

async function withSamples() {
  await launch(sampleProfiles());
  render(<App />);
}

beforeEach(() => Dimensions.set({ window: PHONE, screen: PHONE }));
afterEach(() => jest.restoreAllMocks());

describe("the keyboard", () => {
  // React Native's stand-in for a field lacks this method of the real one.
  beforeAll(() => {
    TextInput.prototype.setSelection = () => {};
  });
  afterEach(() => keyboard("Hide"));

  test.each([
    ["Attackers", "Notes"],
    ["Defenders", "Tags"],
  ])("leaves the form under %s its room and its Save", async (list, lastField) => {
    render(<App />);
    await tab(list);
    await tap("Create");
    await type("Name", "Guard");
    await layOut();
    await keyboard("Show");
    const frames = around(await field(lastField));
    expect(frames.find(({ type }) => type === "RCTScrollView").props).toMatchObject({
      automaticallyAdjustKeyboardInsets: true,
      keyboardShouldPersistTaps: "handled",
    });
    // That inset is iOS's way, and padding as well would make room twice.
    const isPadded = frames.some((frame) => styleOf(frame).paddingBottom === KEYBOARD_HEIGHT);
    expect(isPadded).toBe(IS_ANDROID);
    expect(screen.queryByText(/^Save and add/)).toBeNull();
    expect(await find("button", "Save")).toBeEnabled();
    await keyboard("Hide");
    await see(/^Save and add/);
    expect((await field("Name")).props.value).toBe("Guard");
  });

  test.each([
    ["an army's sheet", withSamples, "Options for Ashen Host", "Army name"],
    ["the quick calculation", () => render(<App />), "Quick calculation", "Target"],
  ])(
    "lifts %s, but not off the screen, and lets it down again",
    async (_, start, opener, label) => {
      await start();
      await tap(opener);
      const input = await field(label);
      const top = () =>
        around(input)
          .flatMap(({ props }) => props.jestAnimatedStyle?.value.transform ?? [])
          .find((step) => "translateY" in step).translateY;
      const resting =
        PHONE.height - screen.UNSAFE_getByType(BottomSheetModal.type).props.snapPoints[0];
      await layOut();
      await waitFor(() => expect(top()).toBe(resting));
      fireEvent(input, "focus", { nativeEvent: { target: 1 } });
      await keyboard("Show");
      await waitFor(() => expect(top()).toBe(Math.max(0, resting - KEYBOARD_HEIGHT)));
      await keyboard("Hide");
      await waitFor(() => expect(top()).toBe(resting));
    },
  );

  test("is not made room for again by the page in a sheet", async () => {
    await withSamples();
    await tap("Options for Ashen Host");
    const page = around(await field("Army name")).find(({ type }) => type === "RCTScrollView");
    expect(page.props.automaticallyAdjustKeyboardInsets).toBe(false);
  });

  test.each([
    ["in sight stays", 20, 0, []],
    ["low in the page is revealed", 500, 0, [{ y: 276, animated: false }]],
    ["that the player has scrolled to stays", 500, 400, []],
  ])("shrinks a sheet, where a field %s", async (_, top, scrolled, scrolls) => {
    await withSamples();
    await tap("Options for Ashen Host");
    const page = around(await field("Army name")).find(({ type }) => type === ScrollView);
    const content = {};
    page.props.innerViewRef.current = content;
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
      measureLayout: (within, answer) => within === content && answer(0, top, 358, 44),
    });
    page.props.onScroll({ nativeEvent: { contentOffset: { y: scrolled } } });
    page.props.onLayout({ nativeEvent: { layout: { height: 300 } } });
    expect(page.instance.scrollTo.mock.calls.flat()).toEqual(scrolls);
  });
});

describe("a touch right after a tap", () => {
  const touch = { nativeEvent: { pageX: 100, pageY: 300, timestamp: 1_000 } };
  const isTakenAbove = (node) =>
    around(node.parent).some(({ props }) => props.onStartShouldSetResponderCapture?.(touch));

  beforeEach(async () => {
    await withSamples();
    await tab("Settings");
    admitPress({ nativeEvent: { ...touch.nativeEvent, timestamp: 900 } });
  });

  test("can scroll, since no view above a list takes it", () => {
    const lists = screen.UNSAFE_getAllByType(ScrollView);
    expect(lists.length).toBeGreaterThan(1);
    expect(lists.filter(isTakenAbove)).toEqual([]);
  });

  test("does not reach a field or the tab bar", async () => {
    expect(isTakenAbove(await field("Simulate"))).toBe(true);
    expect(isTakenAbove(await field("Default iterations"))).toBe(true);
  });
});

describe("the largest system text", () => {
  beforeEach(async () => {
    const window = { ...PHONE, fontScale: 3 };
    Dimensions.set({ window, screen: window });
    await withSamples();
  });

  test("cuts no row short, and grows less in the bars, which can't scroll", async () => {
    const { maxFontSizeMultiplier, numberOfLines } = (await see("Armoured infantry")).props;
    expect([maxFontSizeMultiplier, numberOfLines]).toEqual([2, undefined]);
    const inBars = screen.getAllByText(/^(Attackers|Tournament)$/);
    expect(inBars.map(({ props }) => props.maxFontSizeMultiplier)).toEqual([1.2, 1.2, 1.2]);
  });

  test("makes a sheet as tall as the screen allows", async () => {
    await tap("Options for Ashen Host");
    expect(screen.UNSAFE_getByType(BottomSheetModal.type).props.snapPoints).toEqual([828]);
  });

  test("wraps a weapon's row, with room for each stat", async () => {
    await tap("New attacker");
    const styles = around(await field("Damage")).map(styleOf);
    expect(styles.find(({ flexBasis }) => flexBasis)).toMatchObject({ flexBasis: 88 });
    expect(styles.find(({ flexWrap }) => flexWrap)).toMatchObject({ flexWrap: "wrap" });
  });
});

(IS_ANDROID ? test : test.skip)(
  "Back closes a form's sheet, then asks before it discards",
  async () => {
    const back = backButton();
    render(<App />);
    await tap("Create");
    await tap("Add rule");
    await type("Type or paste rules", "Melta 2");
    await back();
    expect(await find("switch", "Melta 2")).toBeChecked();
    await back();
    await tap("Keep editing");
    await back();
    await tap("Discard");
    await see("No attackers yet");
  },
);

describe("a full disk", () => {
  test("keeps a form as typed, and its banner goes with a retry", async () => {
    render(<App />);
    await tap("Create");
    await type("Name", "Guard");
    disk.room = 0;
    await tap("Save");
    await see(/^Guard could not be saved \(storage is full/);
    expect((await field("Name")).props.value).toBe("Guard");
    disk.room = Infinity;
    await tap("Save");
    await see("1 model · 1 weapon");
    expect(screen.queryByText(/storage is full/)).toBeNull();
  });

  test("imports nothing of a roster, not even its rule set, until a retry", async () => {
    render(<App />);
    offerFile(ROSTER);
    await tap("Import");
    await find("button", "Confirm import");
    disk.room = 0;
    await tap("Confirm import");
    await see(/nothing was changed \(storage is full/);
    expect(await find("checkbox", /^Use 11th-edition rules/)).toBeChecked();
    expect((await stored()).defenders).toEqual([]);
    disk.room = Infinity;
    await tap("Confirm import");
    await see(/: 3 units$/);
  });

  test("shares no half-written export", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error(IS_ANDROID ? "write failed: ENOSPC" : "there isn’t enough space");
    });
    await withSamples();
    await tab("Settings");
    await tap("Export all profiles");
    await see(/^The export failed \(storage is full/);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test("the picker offers a .rosz, which has no file type, and only the user's file stays", async () => {
  const rosz = await new JSZip().file("list.ros", ROSTER).generateAsync({ type: "uint8array" });
  render(<App />);
  offerFile(rosz, "list.rosz");
  await tap("Import");
  await see("385 pts · 3 units · 11th edition");
  expect(getDocumentAsync.mock.calls).toMatchObject([[{ type: "*/*" }]]);
  expect([...files.keys()]).toEqual([USERS_FILE]);
});

test("the share sheet gets a ZIP that imports whole, and Delete all data removes it", async () => {
  await withSamples();
  await tab("Settings");
  await tap("Export all profiles");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options]).toEqual([
    "file:///cache/wargame-profiles.zip",
    { mimeType: "application/zip", UTI: "public.zip-archive" },
  ]);
  const { attackers, defenders, invalid } = await readImport(files.get(uri));
  expect([attackers.length + defenders.length, invalid]).toEqual([34, []]);
  await tap("Delete all data");
  await tap("Delete everything");
  await see("No attackers yet");
  expect(files.size).toBe(0);
});
