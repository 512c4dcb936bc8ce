import { useEffect, useState } from "react";
import { readLocalAddress } from "../../device/network";

const READ_EVERY_MS = 2000;

/** This phone's Wi-Fi address: undefined until read, and null while it has none. */
export function useLocalAddress() {
  const [address, setAddress] = useState();
  useEffect(() => {
    const read = () => readLocalAddress().then(setAddress);
    const timer = setInterval(read, READ_EVERY_MS);
    read();
    return () => clearInterval(timer);
  }, []);
  return address;
}
