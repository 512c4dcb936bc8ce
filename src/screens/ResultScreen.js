import Page from "../components/common/Page";

export default function ResultScreen() {
  return <Page title="Result" />;
}
