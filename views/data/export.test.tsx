import { render, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import App from "../../App";
import { unitsOf } from "../../models/army";
import { sampleProfiles } from "../../models/samples";
import { deleteAllData, exportArmy } from "../../state/data";
import { files } from "../../testing/fileSystem";
import { see, tab, tap } from "../../testing/screens";
import { launch } from "../../testing/store";
import * as write from "../../transfer/write";

const sharedNames = () => shareAsync.mock.calls.map(([uri]) => uri.replace("file:///cache/", ""));

afterEach(() => jest.restoreAllMocks());

test("each further ZIP waits for a tap, as a cancelled sheet ends like any other", async () => {
  jest.spyOn(write, "writeExports").mockResolvedValue([1, 2, 3].map((n) => Uint8Array.of(n)));
  await launch(sampleProfiles());
  render(<App />);
  await tab("Settings");
  await tap("Export all profiles");
  await see(/file 1 of 3/);
  expect(sharedNames()).toEqual(["wargame-profiles-1-of-3.zip"]);
  await tap("Dismiss");
  expect(shareAsync).toHaveBeenCalledTimes(1);

  await tap("Export all profiles");
  await tap("Next file");
  await see(/file 2 of 3/);
  await tap("Next file");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(4));
  expect(sharedNames().at(-1)).toBe("wargame-profiles-3-of-3.zip");
  expect(shareAsync.mock.calls.map(([uri]) => files.get(uri)[0])).toEqual([1, 1, 2, 3]);
  expect(screen.queryByText("Next file")).toBeNull();
});

test.each([
  ["Ashen Host", "Ashen-Host.zip"],
  ["../Orks: 50% [v2] #1?", "Orks-50-v2-1.zip"],
  ["Légion 軍", "Légion-軍.zip"],
  ["???", "army.zip"],
  ["🎲".repeat(80), `${"🎲".repeat(60)}.zip`],
])("the army %s is exported under its name", async (name, fileName) => {
  const store = await launch(sampleProfiles());
  await store.dispatch(exportArmy({ ...unitsOf(store.getState().library).armies[0], name }));
  expect(sharedNames()).toEqual([fileName]);
});

test("Delete all data removes every export and unread copy, and no other file", async () => {
  const store = await launch();
  const kept = ["content://downloads/list.zip", "file:///cache/font.ttf"];
  const copies = ["file:///cache/Old-name.zip", "file:///var/app/Documents/Inbox/list.ros"];
  for (const uri of [...kept, ...copies]) files.set(uri, Uint8Array.of(1));
  await store.dispatch(deleteAllData());
  expect([...files.keys()]).toEqual(kept);
});
