import { selectCurrentRace } from "../../state/races/createRaceBook";
import { useAppStore } from "../common/appContext";
import CurrentRace from "../home/CurrentRace";
import ClientPanel from "./ClientPanel";
import NoNetwork from "./NoNetwork";
import RoleChoice from "./RoleChoice";
import ServerPanel from "./ServerPanel";
import { useLocalAddress } from "./useLocalAddress";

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
