import { useEffect, useState } from "react";
import { readLocalAddress } from "../../device/network";
import { selectCurrentRace } from "../../state/races/createRaceBook";
import { useAppStore } from "../common/appContext";
import Card from "../common/Card";
import Label from "../common/Label";
import CurrentRace from "../home/CurrentRace";
import ClientPanel from "./ClientPanel";
import RoleChoice from "./RoleChoice";
import ServerPanel from "./ServerPanel";

const READ_EVERY_MS = 2000;

/** This phone's Wi-Fi address: undefined until read, and null while it has none. */
function useLocalAddress() {
  const [address, setAddress] = useState();
  useEffect(() => {
    const read = () => readLocalAddress().then(setAddress);
    const timer = setInterval(read, READ_EVERY_MS);
    read();
    return () => clearInterval(timer);
  }, []);
  return address;
}

function NoNetwork() {
  return (
    <Card title="No local network">
      <Label soft>
        Sync needs a local network: join every phone to the same Wi-Fi network or hotspot. It needs no internet.
      </Label>
      <Label soft>
        If this phone is the hotspot, carry on. Its address is the router or gateway in the Wi-Fi details of the others.
      </Label>
      <Label soft>An iPhone that is on a cable to a computer may show its address only once it is unplugged.</Label>
    </Card>
  );
}

export default function SyncSession() {
  const role = useAppStore("sync", (state) => state.role);
  const isConnected = useAppStore("sync", ({ status }) => status === "synced");
  const race = useAppStore("races", selectCurrentRace);
  const address = useLocalAddress();
  return (
    <>
      {address === null && !isConnected && <NoNetwork />}
      {role === "none" && <RoleChoice />}
      {role === "server" && <ServerPanel address={address} />}
      {role === "client" && <ClientPanel />}
      {role !== "none" && race && <CurrentRace race={race} />}
    </>
  );
}
