// A browser has no TCP sockets, and expo-network would ask an outside host for the address.
export const net = null;

export const readLocalAddress = async () => null;
