import {
  type ThunkAction,
  type UnknownAction,
  combineReducers,
  configureStore,
} from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { Database } from "../storage/database";
import { everythingDeleted } from "./events";
import { gameReducer } from "./game";
import { libraryReducer } from "./library";
import { noticeReducer } from "./notice";
import { savePreferences } from "./persistence";
import { runReducer } from "./run";
import { setAsideReducer } from "./setAside";
import { settingsReducer } from "./settings";
import { simulationReducer } from "./simulation";

export interface Services {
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
});

export type RootState = ReturnType<typeof slices>;
export type Thunk<T = void> = ThunkAction<T, RootState, Services, UnknownAction>;

export function createStore() {
  const services: Services = { database: new Database() };
  return configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      slices(everythingDeleted.match(action) ? undefined : state, action),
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
