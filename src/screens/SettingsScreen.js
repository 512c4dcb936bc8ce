import Page from "../components/common/Page";

export default function SettingsScreen() {
  return <Page title="Settings" />;
}
