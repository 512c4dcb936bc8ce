import { Platform } from "react-native";
import { disk } from "../support/disk";

export const FileMode = { ReadWrite: "rw", ReadOnly: "r", WriteOnly: "w", Append: "wa", Truncate: "wt" };

const SYSTEM_FOLDERS = ["file:///app", "file:///app/documents", "file:///app/cache", "file:///app/tmp"];
const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));
const everything = () => [...disk.files.keys(), ...disk.folders];
const isFolder = (uri) => SYSTEM_FOLDERS.includes(uri) || disk.folders.has(uri);

function makeFolder(uri, intermediates) {
  if (isFolder(uri)) return;
  if (!intermediates && !isFolder(parentOf(uri))) throw new Error(`The parent of ${uri} does not exist`);
  makeFolder(parentOf(uri), true);
  disk.folders.add(uri);
}

/** Returns how many bytes were written. On a full disk iOS throws, and Android's FileChannel writes what fits. */
function writeAt(uri, position, bytes) {
  const old = disk.files.get(uri);
  const fits = old.length - position + disk.free();
  const written = Platform.OS === "android" && fits > 0 ? bytes.subarray(0, fits) : bytes;
  disk.beforeWrite(uri, position + written.length - old.length);
  const grown = new Uint8Array(Math.max(old.length, position + written.length));
  grown.set(old);
  grown.set(written, position);
  disk.files.set(uri, grown);
  return written.length;
}

function contentOf(uri) {
  if (!disk.files.has(uri)) throw new Error(`${uri} does not exist`);
  return disk.files.get(uri);
}

class Entry {
  constructor(...parts) {
    this.path = join(parts);
  }
  get name() {
    return this.path.split("/").at(-1);
  }
  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.path}: path does not exist`);
    disk.beforeWrite(this.path, 0);
    for (const uri of everything().filter((other) => other === this.path || other.startsWith(`${this.path}/`))) {
      disk.files.delete(uri);
      disk.folders.delete(uri);
    }
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }
  get exists() {
    return disk.files.has(this.path);
  }
  get size() {
    return disk.files.get(this.path)?.length ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    if (!intermediates && !isFolder(parentOf(this.path))) throw new Error(`The parent of ${this.path} does not exist`);
    disk.beforeWrite(this.path, 0);
    makeFolder(parentOf(this.path), true);
    disk.files.set(this.path, new Uint8Array(0));
  }
  write(bytes) {
    this.create({ overwrite: true });
    writeAt(this.path, 0, bytes);
  }
  async bytes() {
    return contentOf(this.path).slice();
  }
  async copy(destination, { overwrite = false } = {}) {
    const bytes = contentOf(this.path);
    destination.create({ overwrite });
    disk.beforeWrite(destination.path, bytes.length);
    disk.files.set(destination.path, bytes.slice());
  }
  open(mode = FileMode.ReadWrite) {
    const { path } = this;
    contentOf(path);
    let isOpen = true;
    const check = (isAllowed) => {
      if (!isOpen || !isAllowed) throw new Error("The file handle is closed, or was opened in another mode");
    };
    return {
      offset: 0,
      get size() {
        return contentOf(path).length;
      },
      readBytes(length) {
        check(mode.includes("r"));
        const bytes = contentOf(path).slice(this.offset, this.offset + length);
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes(bytes) {
        check(mode.includes("w"));
        this.offset += writeAt(path, this.offset, bytes);
      },
      close: () => (isOpen = false),
    };
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.path}/`;
  }
  get exists() {
    return isFolder(this.path);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    makeFolder(this.path, intermediates);
  }
  list() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
    const children = everything().filter((uri) => parentOf(uri) === this.path);
    return children.map((uri) => (isFolder(uri) ? new Directory(uri) : new File(uri)));
  }
}

export const Paths = {
  document: new Directory("file:///app/documents"),
  cache: new Directory("file:///app/cache"),
  get availableDiskSpace() {
    return disk.free();
  },
};
