import { startTransition, useEffect, useRef, useState } from "react";
import { type PickedImport, openImport, pickImport } from "../../state/data";
import { importProfiles } from "../../state/profiles";
import { importRosters } from "../../state/rosters";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { suggestChoices } from "../../transfer/armies/choices";
import { suggestRuleset } from "../../transfer/armies/editions";
import { type Matches, type OnDuplicate, findMatches } from "../../transfer/merge";
import { counted, formatCount, messageOf } from "../../utils/format";
import { holdsProfiles } from "./ImportPreview";
import type { RosterChoices } from "./RosterPreviews";

interface Preview extends RosterChoices {
  name: "preview";
  /** Counts the files picked, so that each preview starts at its top. */
  pick: number;
  file: PickedImport;
  matches: Matches;
  onDuplicate: OnDuplicate;
}
type Step =
  | Preview
  | {
      name: "start" | "refused" | "done" | "undone";
      text: string;
      ofRosters?: boolean;
    };

const START: Step = {
  name: "start",
  text: "Choose a roster from New Recruit or BattleScribe (JSON, .ros or .rosz), a JSON file of profiles, or a ZIP of them, of up to 10 MB. You see what it holds before anything is added.",
};

const UNDONE: Step = { name: "undone", text: "Everything is as it was before this import." };

function report({ file, matches }: Preview, written: number): string {
  // An earlier write that was still under way may have taken some of the new names.
  const added = Math.min(matches.fresh, written);
  const replaced = written - added;
  const skipped =
    matches.fresh + matches.stored.length + matches.rules.length + file.repeats - written;
  const isRostersOnly = file.rosters.length > 0 && !holdsProfiles(file);
  return [
    !isRostersOnly && `${formatCount(added)} added`,
    replaced > 0 && `${formatCount(replaced)} replaced`,
    skipped > 0 && `${counted(skipped, "duplicate")} skipped`,
    file.invalid.length > 0 &&
      `${formatCount(file.invalid.length)} ${isRostersOnly ? "could not be read" : "invalid"}`,
  ]
    .filter(Boolean)
    .join(", ");
}

/** The steps of an import, from the opened file or the picker, which opens at once, to the report. */
export function useImport(openedUri?: string) {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const settings = useAppSelector((state) => state.settings);
  const [step, setStep] = useState<Step>(START);
  const [busy, setBusy] = useState<{ label: string; share: number } | null>(null);
  const picks = useRef(0);
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  const read = async (uri?: string): Promise<Step | null> => {
    const showProgress = (share: number): void => setBusy({ label: "Reading", share });
    const file = await (uri
      ? openImport(uri, library, showProgress)
      : pickImport(library, showProgress));
    if (!file) return null;
    picks.current += 1;
    return {
      name: "preview",
      pick: picks.current,
      file,
      matches: findMatches(file, library),
      onDuplicate: "skip",
      armies: file.rosters.length > 0 ? suggestChoices(file, library) : [],
      ruleset: suggestRuleset(file.rosters, settings),
    };
  };
  const show = async (uri?: string): Promise<void> => {
    const next = await read(uri).catch((error: unknown): Step => ({
      name: "refused",
      text: messageOf(error),
    }));
    // A transition is drawn in slices.
    startTransition(() => {
      if (next) setStep(next);
      setBusy(null);
    });
  };
  const choose = (): Promise<void> => show();
  const hasOpened = useRef(false);
  useEffect(() => {
    if (!hasOpened.current) void show(openedUri);
    hasOpened.current = true;
  });

  const save = async (preview: Preview): Promise<string | null> => {
    const { file, onDuplicate } = preview;
    const showProgress = (share: number): void => setBusy({ label: "Saving", share });
    const isGone = (): boolean => hasLeft.current;
    showProgress(0);
    if (file.rosters.length === 0) {
      const written = await dispatch(importProfiles(file, onDuplicate, showProgress, isGone));
      return written === null ? null : report(preview, written);
    }
    const showUndone = (): void => setStep((last) => (last.name === "done" ? UNDONE : last));
    const plan = await dispatch(importRosters(file, preview, showProgress, isGone, showUndone));
    return plan && [...plan.reports, report(preview, plan.fromFiles)].join("\n").trim();
  };
  const confirm = async (preview: Preview): Promise<void> => {
    const text = await save(preview);
    setBusy(null);
    if (text === null) return;
    setStep({ name: "done", text, ofRosters: preview.armies.length > 0 });
  };
  const change = (choices: Partial<Preview>): void =>
    setStep((last) => (last.name === "preview" ? { ...last, ...choices } : last));

  return { step, busy, choose, change, confirm };
}
