// The phone's disk.

const blank = () => ({
  /** Bytes by URI. */
  files: new Map(),
  folders: new Set(),
  /** AsyncStorage's text by key. */
  keys: new Map(),
  capacity: 64e9,
  /** Called with a name before each change to the disk; a test throws from it to fail that change. */
  onWrite: null,
});

export const disk = {
  ...blank(),
  used: () => [...disk.files.values()].reduce((sum, bytes) => sum + bytes.length, 0),
  free: () => Math.max(disk.capacity - disk.used(), 0),
  beforeWrite(name, bytes) {
    disk.onWrite?.(name);
    if (bytes > disk.free()) throw new Error("No space left on device");
  },
  /** What a kill now would leave, for `Object.assign(disk, ...)`. */
  copy: () => ({ files: new Map(disk.files), folders: new Set(disk.folders), keys: new Map(disk.keys) }),
  wipe: () => Object.assign(disk, blank()),
};
