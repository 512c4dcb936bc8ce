/** The tags that hold the screen on. */
export const holders = new Set();

export const activateKeepAwakeAsync = async (tag) => void holders.add(tag);
export const deactivateKeepAwake = async (tag) => void holders.delete(tag);
