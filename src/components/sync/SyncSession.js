import { selectCurrentRace, useRaceStore } from "../../state/raceStore";
import { useSyncStore } from "../../state/syncStore";
import CurrentRace from "../home/CurrentRace";
import ClientPanel from "./ClientPanel";
import NoNetwork from "./NoNetwork";
import RoleChoice from "./RoleChoice";
import ServerPanel from "./ServerPanel";
import { useLocalAddress } from "./useLocalAddress";

export default function SyncSession() {
  const role = useSyncStore((state) => state.role);
  const isConnected = useSyncStore(({ status }) => status === "synced");
  const race = useRaceStore(selectCurrentRace);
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
