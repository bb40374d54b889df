import { type Reducer, type UnknownAction, createAction } from "@reduxjs/toolkit";
import { messageOf } from "../utils/format";
import type { Thunk } from "./store";

/** An action, or a callback, which may be a thunk. */
export type Undo = UnknownAction | Thunk<unknown>;

export type Notice =
  | { tone: "success"; text: string }
  | { tone: "undo"; text: string; undo: Undo }
  | { tone: "offer"; text: string; label: string; accept: Thunk<unknown> }
  | { tone: "error"; text: string; topic?: string };

// As SQLite, Android and iOS put it.
const NO_ROOM = /disk is full|ENOSPC|no space left|enough space|out of space/i;
// All that SQLite says when a browser's quota is used up.
const NOT_WRITTEN = /disk I\/O error/;

export function reasonOf(error: unknown): string {
  const message = messageOf(error);
  if (NO_ROOM.test(message)) return "storage is full; free some space and try again";
  return NOT_WRITTEN.test(message) ? "storage is full or can’t be reached" : message;
}

const shown = createAction<Notice>("notice/shown");
export const noticeDismissed = createAction("notice/dismissed");
/** Takes down an offer to undo, whose effect would be out of sight. */
export const screenLeft = createAction("notice/screenLeft");
/** Takes down the failure with this topic, if it still shows. */
export const recovered = createAction<string>("notice/recovered");

export function succeeded(text: string): UnknownAction {
  return shown({ tone: "success", text });
}

export function undoable(text: string, undo: Undo): UnknownAction {
  return shown({ tone: "undo", text, undo });
}

/** A next step, which stays until it is taken or dismissed. */
export function offered(text: string, label: string, accept: Thunk<unknown>): UnknownAction {
  return shown({ tone: "offer", text, label, accept });
}

export function failed(what: string, error: unknown, topic = what): UnknownAction {
  return shown({ tone: "error", text: `${what} (${reasonOf(error)})`, topic });
}

/** For a problem that no retry puts right. */
export function warned(text: string): UnknownAction {
  return shown({ tone: "error", text });
}

export function undoLast(): Thunk {
  return (dispatch, getState) => {
    const { notice } = getState();
    if (notice?.tone !== "undo") return;
    dispatch(noticeDismissed());
    dispatch(notice.undo);
  };
}

export function acceptOffer(): Thunk {
  return (dispatch, getState) => {
    const { notice } = getState();
    if (notice?.tone !== "offer") return;
    dispatch(noticeDismissed());
    dispatch(notice.accept);
  };
}

// A plain reducer, because Immer would freeze whatever an undo holds.
export const noticeReducer: Reducer<Notice | null> = (notice = null, action) => {
  if (shown.match(action)) return action.payload;
  if (recovered.match(action)) {
    return notice?.tone === "error" && notice.topic === action.payload ? null : notice;
  }
  if (screenLeft.match(action) && notice?.tone === "undo") return null;
  return noticeDismissed.match(action) ? null : notice;
};
