import { type Reducer, createAction } from "@reduxjs/toolkit";
import type { Run } from "../analysis/simulate/run";
import { runTask } from "../analysis/simulate/runTask";
import type { Task } from "../engine";
import { LIMITS } from "../models/limits";
import { failed, recovered } from "./notice";
import { runInSlices } from "./scheduler";
import { chosen, configChanged } from "./simulation";
import { selectInputs, selectIsOutOfDate, selectPairs } from "./simulationSelectors";
import type { RootState, Thunk } from "./store";

/** "asked" comes from the Run button. A "refresh" follows a change, and leaves the page in place. */
type Cause = "asked" | "refresh";

interface RunState {
  last: Run | null;
  running: Cause | null;
  /** From 0 to 1, once a run has lasted long enough to show it. */
  progress: number | null;
  /** Of the last run. Null after one that was cancelled or failed: then none starts by itself. */
  msPerPair: number | null;
  /** What the page should bring into view. Each request is a new object. */
  reveal: { part: "setup" | "results" } | null;
}

const FAILURE = "The simulation failed";
const SHOW_PROGRESS_AFTER_MS = 300;
const PROGRESS_EVERY_MS = 100;
const QUICK_MS = 1_500;

const runChanged = createAction<Partial<RunState>>("run/changed");
const IDLE = { running: null, progress: null };
const STOPPED = { ...IDLE, msPerPair: null };
const INITIAL: RunState = { ...STOPPED, last: null, reveal: null };

// A plain reducer, because Immer would walk and freeze every histogram.
export const runReducer: Reducer<RunState> = (state = INITIAL, action) => {
  if (chosen.match(action)) return { ...state, reveal: { part: "setup" } };
  return runChanged.match(action) ? { ...state, ...action.payload } : state;
};

export function selectCanRun(state: RootState): boolean {
  const pairs = selectPairs(state);
  return pairs > 0 && pairs <= LIMITS.pairs;
}

/** Whether the results are out of date and, going by the last run, quick to work out again. */
export function selectIsRefreshDue(state: RootState): boolean {
  const { last, msPerPair } = state.run;
  if (!last || msPerPair === null) return false;
  // Only a pair that is too large to solve takes longer with more iterations.
  const growth = last.exact ? 1 : state.simulation.iterations / last.inputs.config.iterations;
  const expectedMs = msPerPair * selectPairs(state) * Math.max(1, growth);
  return expectedMs <= QUICK_MS && selectCanRun(state) && selectIsOutOfDate(state);
}

/** Whether the results match the inputs, or are about to without a tap on Run. */
export function selectIsCurrent(state: RootState): boolean {
  const isRefreshing = state.run.running === "refresh" && selectCanRun(state);
  return !selectIsOutOfDate(state) || isRefreshing || selectIsRefreshDue(state);
}

/** The mode of the figures on show, or of those on their way. */
export function selectShownPool({ run: { last, running }, simulation }: RootState): boolean {
  return (last && !running ? last.inputs.config : simulation).sharedPool;
}

/** Stops any run and keeps the previous results. If only the mode had changed, that is undone. */
export function cancelRun(): Thunk {
  return (dispatch, getState, services) => {
    services.stopRun?.();
    dispatch(runChanged(STOPPED));
    const state = getState();
    const sharedPool = selectShownPool(state);
    const undone = { ...state, simulation: { ...state.simulation, sharedPool } };
    if (!selectIsOutOfDate(undone)) dispatch(configChanged({ sharedPool }));
  };
}

/** From its first step, so that the wait for its turn does not count. */
function* timed<T>(task: Task<T>): Task<[value: T, ms: number]> {
  const start = performance.now();
  return [yield* task, performance.now() - start];
}

/** Does nothing without a pair, or with too many. */
export function startRun(cause: Cause = "asked"): Thunk {
  return (dispatch, getState, services) => {
    if (!selectCanRun(getState())) return;
    const pairs = selectPairs(getState());
    let nextReport = Date.now() + SHOW_PROGRESS_AFTER_MS;
    services.stopRun?.();
    dispatch(recovered(FAILURE));
    dispatch(runChanged({ running: cause, progress: null }));
    services.stopRun = runInSlices(timed(runTask(selectInputs(getState()))), {
      onProgress: (progress) => {
        if (Date.now() < nextReport) return;
        nextReport = Date.now() + PROGRESS_EVERY_MS;
        dispatch(runChanged({ progress }));
      },
      onDone: ([last, ms]) => {
        const done = { ...IDLE, last, msPerPair: ms / pairs };
        dispatch(runChanged(cause === "asked" ? { ...done, reveal: { part: "results" } } : done));
      },
      onError: (error) => {
        dispatch(runChanged(STOPPED));
        dispatch(failed(FAILURE, error));
      },
    });
  };
}
