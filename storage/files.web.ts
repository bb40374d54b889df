import type * as Native from "./files";

export const readPicked: typeof Native.readPicked = async ({ file, name, uri }, checkSize) => {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("The browser gave no file");
  checkSize(file.size);
  return { name, bytes: new Uint8Array(await file.arrayBuffer()) };
};

export const readOpened: typeof Native.readOpened = () =>
  Promise.reject(new Error("A browser opens files only through its picker"));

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
export const deleteOwnCopies: typeof Native.deleteOwnCopies = () => undefined;
