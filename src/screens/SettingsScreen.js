import { useApp, useAppStore } from "../components/common/appContext";
import Button from "../components/common/Button";
import Card from "../components/common/Card";
import Page from "../components/common/Page";
import SwitchRow from "../components/common/SwitchRow";
import GunSettings from "../components/gun/GunSettings";
import KeySettings from "../components/keys/KeySettings";
import ScanSettings from "../components/settings/ScanSettings";

export default function SettingsScreen({ navigation }) {
  const { changeSettings } = useApp().settings;
  const autoSaveVideo = useAppStore("settings", (state) => state.autoSaveVideo);
  return (
    <Page title="Settings">
      <ScanSettings />
      <GunSettings />
      <KeySettings />
      <Card title="Video">
        <SwitchRow
          label="Save video by default"
          hint="Adds each finish's video to the photo library. The app keeps its own copy either way."
          value={autoSaveVideo}
          onChange={(value) => changeSettings({ autoSaveVideo: value })}
        />
      </Card>
      <Button icon="speedometer-outline" label="Camera check" onPress={() => navigation.navigate("CameraCheck")} />
      <Button icon="help-circle-outline" label="Guide" onPress={() => navigation.navigate("Guide")} />
    </Page>
  );
}
