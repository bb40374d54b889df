// Stored profiles that were too damaged to load.
import { createReducer } from "@reduxjs/toolkit";
import type { SetAside } from "../storage/profiles";
import { libraryChanged, loaded } from "./events";

export const setAsideReducer = createReducer<SetAside[]>([], (builder) =>
  builder
    .addCase(loaded, (_, { payload }) => payload.setAside)
    .addCase(libraryChanged, (rows, { payload }) =>
      rows.filter(({ id }) => !payload.deleteIds?.includes(id)),
    ),
);

/** For the export: each profile's stored text, to read or mend. */
export function setAsideText(rows: SetAside[]): string {
  const entries = rows.map(({ name, kind, body }) => `${name} (${kind})\n${body}\n`);
  return ["These profiles are damaged. This is what was stored for each.\n", ...entries].join("\n");
}
