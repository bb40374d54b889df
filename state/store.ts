import {
  type ThunkAction,
  type UnknownAction,
  combineReducers,
  configureStore,
} from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { Database } from "../storage/database";
import { everythingDeleted, preferencesReset } from "./events";
import { gameReducer } from "./game";
import { libraryReducer } from "./library";
import { noticeReducer } from "./notice";
import { savePreferences } from "./persistence";
import { runReducer } from "./run";
import { setAsideReducer } from "./setAside";
import { settingsReducer } from "./settings";
import { simulationReducer } from "./simulation";

interface Services {
  database: Database;
  stopRun?: () => void;
}

const slices = combineReducers({
  library: libraryReducer,
  setAside: setAsideReducer,
  settings: settingsReducer,
  simulation: simulationReducer,
  run: runReducer,
  game: gameReducer,
  notice: noticeReducer,
  /** Counts each Delete all data, so that the screens can start afresh with it. */
  deletions: (count: number = 0, action: UnknownAction) =>
    everythingDeleted.match(action) ? count + 1 : count,
});

export type RootState = ReturnType<typeof slices>;
export type Thunk<T = void> = ThunkAction<T, RootState, Services, UnknownAction>;

/** A slice that is left out starts again from its default. */
function keptThrough(action: UnknownAction, state: RootState): Partial<RootState> {
  const { library, setAside, deletions } = state;
  if (everythingDeleted.match(action)) return { deletions };
  return preferencesReset.match(action) ? { library, setAside, deletions } : state;
}

export function createStore() {
  const services: Services = { database: new Database() };
  return configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      slices(state && keptThrough(action, state), action),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These development checks walk the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(savePreferences(services.database)),
    devTools: false,
  });
}

export const useAppDispatch = useDispatch.withTypes<ReturnType<typeof createStore>["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();
