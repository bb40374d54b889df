import { type Reducer, createAction } from "@reduxjs/toolkit";
import { type SimResult, mulberry32, simulateInSteps } from "../engine";
import type { Library } from "../models/profile";
import type { SimConfig } from "../models/simulation";
import { failed, recovered } from "./notice";
import { runInSlices } from "./scheduler";
import { selectChosen, selectConfig } from "./simulationSelectors";
import type { Thunk } from "./store";

/** Results with the inputs that gave them. The profiles are in the config's order. */
export interface Run extends Library {
  config: SimConfig;
  results: SimResult[];
}

export interface RunState {
  last: Run | null;
  running: boolean;
  /** From 0 to 1, once a run has lasted long enough to show it. */
  progress: number | null;
}

const FAILURE = "The simulation failed";
const SHOW_PROGRESS_AFTER_MS = 300;
const PROGRESS_EVERY_MS = 100;

const runChanged = createAction<Partial<RunState>>("run/changed");
const IDLE = { running: false, progress: null };

// A plain reducer, because Immer would walk and freeze every histogram.
export const runReducer: Reducer<RunState> = (state = { ...IDLE, last: null }, action) =>
  runChanged.match(action) ? { ...state, ...action.payload } : state;

/** Stops any run and keeps the previous results. */
export function cancelRun(): Thunk {
  return (dispatch, _, services) => {
    services.stopRun?.();
    dispatch(runChanged(IDLE));
  };
}

export function startRun(): Thunk {
  return (dispatch, getState, services) => {
    const config = selectConfig(getState());
    const { attackers, defenders } = selectChosen(getState());
    let nextReport = Date.now() + SHOW_PROGRESS_AFTER_MS;
    services.stopRun?.();
    dispatch(recovered(FAILURE));
    dispatch(runChanged({ running: true, progress: null }));
    const task = simulateInSteps(config, attackers, defenders, mulberry32(config.seed));
    services.stopRun = runInSlices(task, {
      onProgress: (progress) => {
        if (Date.now() < nextReport) return;
        nextReport = Date.now() + PROGRESS_EVERY_MS;
        dispatch(runChanged({ progress }));
      },
      onDone: (results) =>
        dispatch(runChanged({ ...IDLE, last: { config, attackers, defenders, results } })),
      onError: (error) => {
        dispatch(runChanged(IDLE));
        dispatch(failed(FAILURE, error));
      },
    });
  };
}
