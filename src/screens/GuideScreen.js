import Page from "../components/common/Page";

export default function GuideScreen() {
  return <Page title="Guide" />;
}
