import Page from "../components/common/Page";

export default function PictureScreen() {
  return <Page title="Picture" />;
}
