import Page from "../components/common/Page";

export default function GalleryScreen() {
  return <Page title="Gallery" />;
}
