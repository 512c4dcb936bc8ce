import { getIpAddressAsync } from "expo-network";
import TcpSocket from "react-native-tcp-socket";

/** TCP sockets, shaped like Node's. */
export const net = TcpSocket;

/** This phone's address on the Wi-Fi network that it has joined, or null. A phone that is the hotspot has none. */
export async function readLocalAddress() {
  const address = await getIpAddressAsync().catch(() => null);
  return address === "0.0.0.0" ? null : address;
}
