// A whole army opens on each unit alone, since a shared pool leaves nothing for its later units.
import type { Profile } from "../../models/profile";
import type { Mode, Setup } from "../../models/setup";

function modeIn({ sharedPool, figure, roiByWounds }: Mode): Mode {
  return { sharedPool, figure, roiByWounds };
}

/** A further army leaves the mode as the player has it. */
export function withArmy(setup: Setup, units: readonly Pick<Profile, "id" | "points">[]): Setup {
  const ids = [...new Set([...(setup.army?.ids ?? []), ...units.map(({ id }) => id)])];
  if (setup.army) return { ...setup, army: { ...setup.army, ids } };
  const view: Partial<Mode> = units.some(({ points }) => points)
    ? { figure: "roi", roiByWounds: true }
    : { figure: "wounds" };
  return { ...setup, ...view, sharedPool: false, army: { ids, modeBefore: modeIn(setup) } };
}

/** The earlier mode comes back once the last of the army has gone. */
export function withoutGoneArmy(setup: Setup): Setup {
  const { army, ...rest } = setup;
  if (!army) return setup;
  const picked = new Set(setup.attackerIds);
  return army.ids.some((id) => picked.has(id)) ? setup : { ...rest, ...army.modeBefore };
}

/** What the player changes outlasts the army. */
export function withChoice(setup: Setup, choice: Partial<Setup>): Setup {
  const { army } = setup;
  if (!army) return { ...setup, ...choice };
  const changed = Object.entries(choice).filter(
    ([key, value]) => value !== setup[key as keyof Setup],
  );
  const modeBefore = modeIn({ ...army.modeBefore, ...Object.fromEntries(changed) });
  return { ...setup, army: { ...army, modeBefore }, ...choice };
}
