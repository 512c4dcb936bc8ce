/** A page cannot read the device's uptime. */
export const readSleptMs = async () => null;
