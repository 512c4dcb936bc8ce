import Card from "../common/Card";
import Label from "../common/Label";

export default function NoNetwork() {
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
