import Page from "../components/common/Page";

export default function CameraCheckScreen() {
  return <Page title="CameraCheck" />;
}
