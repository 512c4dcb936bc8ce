import { View } from "react-native";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import WayToFire from "./WayToFire";

/** The way to fire, which gives its place to Cancel while a shot is on its way. Nothing moves when it does. */
export default function GunControls() {
  const { cancelShot } = useApp().gun;
  const stage = useAppStore("gun", (state) => state.stage);
  const isBusy = stage !== "ready";
  return (
    <View>
      <View aria-hidden={isBusy} style={isBusy && { opacity: 0, pointerEvents: "none" }}>
        <WayToFire />
      </View>
      {isBusy && (
        <Button
          tone="orange"
          icon="close"
          label="Cancel"
          disabled={stage !== "waiting"}
          className="absolute inset-0"
          onInstant={cancelShot}
        />
      )}
    </View>
  );
}
