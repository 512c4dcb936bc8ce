import AsyncStorage from "@react-native-async-storage/async-storage";

/** Text by key. Entries are `[key, text]`. */
export const keyValue = {
  async readAll() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.length ? AsyncStorage.multiGet(keys) : [];
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
