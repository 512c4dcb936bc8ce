import Page from "../components/common/Page";

export default function GunScreen() {
  return <Page title="Gun" />;
}
