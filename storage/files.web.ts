import type * as Native from "./files";

export const readPicked: typeof Native.readPicked = async ({ file, uri }, checkSize) => {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("The browser gave no file");
  checkSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
};

export const shareZip: typeof Native.shareZip = (name, bytes) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/zip" }));
  link.download = name;
  link.click();
  // Some browsers start the download late.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return Promise.resolve();
};

/** A download belongs to the user; the app keeps no copy. */
export const deleteSharedZip: typeof Native.deleteSharedZip = () => false;
