import { getIpAddressAsync } from "expo-network";
import TcpSocket from "react-native-tcp-socket";

/** iOS answers with its last wired or wireless interface, which on a cable to a computer has a self-assigned address. */
const NO_NETWORK = /^(0\.0\.0\.0$|169\.254\.)/;

/** TCP sockets, shaped like Node's. */
export const net = TcpSocket;

/** This phone's address on the Wi-Fi network that it has joined, or null. A phone that is the hotspot has none. */
export async function readLocalAddress() {
  const address = await getIpAddressAsync().catch(() => null);
  return NO_NETWORK.test(address) ? null : address;
}
