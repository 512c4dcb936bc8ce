import Page from "../components/common/Page";

export default function StartFinderScreen() {
  return <Page title="StartFinder" />;
}
