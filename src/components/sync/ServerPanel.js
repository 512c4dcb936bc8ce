import { selectCurrentRace } from "../../state/races/createRaceBook";
import { counted } from "../../utils/counted.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Card from "../common/Card";
import Label from "../common/Label";
import Pill from "../common/Pill";
import Fact from "./Fact";

function describeRace(race) {
  if (!race) return "Create a race on Home, and it opens on every client.";
  if (race.isDemo) return "The demo race is not shared. Create a race on Home.";
  return `Start ${race.name} here, and it starts on every client.`;
}

export default function ServerPanel({ address }) {
  const { endSync } = useApp().sync;
  const { port, code, status, clients } = useAppStore("sync");
  const race = useAppStore("races", selectCurrentRace);
  return (
    <Card title="This phone is the server">
      <Label soft>Keep it at the start, with the app open. {describeRace(race)}</Label>
      <Fact name="Address" size="heading">
        {address ?? "none"}
      </Fact>
      <Fact name="Port">{port}</Fact>
      <Fact name="Session code" size="title">
        {code}
      </Fact>
      {status === "blocked" ? (
        <Pill role="alert" tone="orange" icon="warning">
          The port cannot be opened. Another app may be using it. Trying again.
        </Pill>
      ) : (
        <Pill aria-live="polite" tone={clients > 0 ? "green" : "scrim"} icon="phone-portrait" className="self-start">
          {`${counted(clients, "client")} connected`}
        </Pill>
      )}
      <Button label="Stop server" onPress={endSync} />
    </Card>
  );
}
