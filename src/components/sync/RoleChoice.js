import { useState } from "react";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Label from "../common/Label";
import JoinForm from "./JoinForm";

const ROLES = [
  { value: "server", label: "Server" },
  { value: "client", label: "Client" },
];

export default function RoleChoice() {
  const { becomeServer } = useApp().sync;
  const { sync } = useApp();
  const [role, setRole] = useState(sync.store.getState().refusal ? "client" : "server");
  return (
    <Card title="One clock, several phones">
      <Label soft>The phone at the start is the server. Phones at the finish are clients, and start with it.</Label>
      <Choice label="This phone is" options={ROLES} value={role} onChange={setRole} />
      {role === "server" ? (
        <Button tone="green" icon="wifi" label="Start server" onPress={becomeServer} />
      ) : (
        <JoinForm />
      )}
    </Card>
  );
}
