import { disk } from "../../support/disk";

export default {
  getAllKeys: async () => [...disk.keys.keys()],
  multiGet: async (keys) => keys.map((key) => [key, disk.keys.get(key) ?? null]),
  async multiSet(entries) {
    if (entries.length === 0)
      throw new Error("[AsyncStorage] Expected array of key-value pairs as first argument to multiSet");
    disk.beforeWrite(
      entries[0][0],
      entries.reduce((sum, [, text]) => sum + text.length, 0),
    );
    entries.forEach(([key, text]) => disk.keys.set(key, text));
  },
  async multiRemove(keys) {
    disk.beforeWrite(keys[0], 0);
    keys.forEach((key) => disk.keys.delete(key));
  },
};
