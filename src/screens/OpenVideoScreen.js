import { useEffect } from "react";
import { useApp, useAppStore } from "../components/common/appContext";
import Page from "../components/common/Page";
import VideoSetup from "../components/video/scan/VideoSetup";

export default function OpenVideoScreen({ navigation }) {
  const { closeVideo } = useApp().videoImport;
  const opened = useAppStore("videoImport", (state) => state.opened);
  useEffect(() => closeVideo, [closeVideo]);

  return (
    <Page dark scrolls={false} title={opened?.name ?? "Open a video"}>
      {opened && <VideoSetup opened={opened} onScanned={(raceId) => navigation.replace("Result", { raceId })} />}
    </Page>
  );
}
