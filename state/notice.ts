import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import { messageOf } from "../utils/format";

export interface Notice {
  tone: "success" | "error";
  text: string;
}

const slice = createSlice({
  name: "notice",
  initialState: null as Notice | null,
  reducers: {
    succeeded: (_, { payload }: PayloadAction<string>): Notice => ({
      tone: "success",
      text: payload,
    }),
    failed: {
      prepare: (what: string, error: unknown) => ({ payload: `${what} (${messageOf(error)})` }),
      reducer: (_, { payload }: PayloadAction<string>): Notice => ({
        tone: "error",
        text: payload,
      }),
    },
    noticeDismissed: () => null,
  },
});

export const noticeReducer = slice.reducer;
export const { succeeded, failed, noticeDismissed } = slice.actions;
