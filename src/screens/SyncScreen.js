import Card from "../components/common/Card";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import SyncSession from "../components/sync/SyncSession";
import { net } from "../device/network";

export default function SyncScreen() {
  return (
    <Page title="Sync">
      {net ? (
        <SyncSession />
      ) : (
        <Card title="Sync needs the phone app">
          <Label soft>
            Phones share one clock over a local network, which a browser cannot reach. In the app for iOS or Android,
            the phone at the start is the server, and phones at the finish are its clients.
          </Label>
        </Card>
      )}
    </Page>
  );
}
