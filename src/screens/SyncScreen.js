import Page from "../components/common/Page";

export default function SyncScreen() {
  return <Page title="Sync" />;
}
