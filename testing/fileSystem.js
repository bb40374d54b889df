// A stand-in for the part of expo-file-system that the app uses.
const files = new Map();
const USERS_FILE = "content://documents/units";

class File {
  constructor(...parts) {
    this.uri = parts.join("/");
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
function offerFile(bytes) {
  const { getDocumentAsync } = require("expo-document-picker");
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const uri = copyToCacheDirectory ? "file:///cache/DocumentPicker/copy" : USERS_FILE;
    files.set(USERS_FILE, bytes).set(uri, bytes);
    return { canceled: false, assets: [{ uri, name: "units" }] };
  });
}

module.exports = { File, Paths: { cache: "file:///cache" }, USERS_FILE, files, offerFile };
