// A stand-in for the part of expo-file-system that the app uses.
const files = new Map();
const USERS_FILE = "content://documents/units";

const HOME = "file:///var/app/";

class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/?$/, "/")).join("");
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+\/$/, ""));
  }
  get exists() {
    return this.list().length > 0;
  }
  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("");
  }
  get name() {
    return decodeURIComponent(this.uri).split("/").at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri).length;
  }
  async bytes() {
    return files.get(this.uri);
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error("File already exists");
    files.set(this.uri, new Uint8Array());
  }
  write(bytes) {
    files.set(this.uri, bytes);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error("File does not exist");
  }
}

/** Makes the next use of the picker give these bytes. */
function offerFile(bytes, name = "units") {
  const { getDocumentAsync } = require("expo-document-picker");
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    // iOS opens its picker with `asCopy`, so the cache's copy is a second one.
    const uris = [
      USERS_FILE,
      ...(require("react-native").Platform.OS === "ios" ? ["file:///tmp/Inbox/units"] : []),
      ...(copyToCacheDirectory ? ["file:///cache/DocumentPicker/copy"] : []),
    ];
    for (const uri of uris) files.set(uri, bytes);
    return { canceled: false, assets: [{ uri: uris.at(-1), name }] };
  });
}

const Paths = { cache: new Directory("file:///cache"), document: new Directory(HOME, "Documents") };

module.exports = { Directory, File, Paths, USERS_FILE, files, offerFile };
