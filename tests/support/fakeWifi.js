import { createMemoryNetwork } from "./memoryNetwork";

const blank = () => ({ address: "192.168.1.20", network: createMemoryNetwork() });

/** The phone's own address, and the network that it shares with a test's other devices. It outlasts a restart. */
export const wifi = { ...blank(), reset: () => Object.assign(wifi, blank()) };
