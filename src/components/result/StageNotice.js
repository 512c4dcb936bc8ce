import { useState } from "react";
import { View } from "react-native";
import { colours } from "../../utils/theme.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Label from "../common/Label";

const WAYS = { ltr: "left to right", rtl: "right to left" };

/** The offer to correct the direction setting, where athletes were seen to run against it. */
function useDirectionOffer({ fineDirection, direction, isDemo }, hasAthletes) {
  const { changeSettings } = useApp().settings;
  const { showToast } = useApp().toasts;
  const setting = useAppStore("settings", (state) => state.direction);
  if (isDemo || !hasAthletes || fineDirection === direction || fineDirection === setting) return [];
  function correct() {
    changeSettings({ direction: fineDirection });
    showToast(`Direction is now ${WAYS[fineDirection]}.`, "success");
  }
  return [{ text: `They ran ${WAYS[fineDirection]}, against the direction setting.`, correct }];
}

/** The gravest notice that has not been put away. */
export default function StageNotice({ capture, notices, hasAthletes }) {
  const [dismissed, setDismissed] = useState([]);
  const offers = useDirectionOffer(capture, hasAthletes);
  const notice = [...notices.filter(({ isUrgent }) => isUrgent), ...offers].find(
    ({ text }) => !dismissed.includes(text),
  );
  if (!notice) return null;
  return (
    <View className="max-w-dialog flex-row items-center gap-2 rounded-control bg-scrim py-1 pl-2.5">
      <Icon name="warning" size={18} colour={colours.orange} />
      <Label role="alert" size="caption" maxFontSizeMultiplier={1.3} className="flex-1">
        {notice.text}
      </Label>
      {notice.correct && (
        <Button tone="blue" label="Correct the setting" text="Fix" className="px-3 py-1" onPress={notice.correct} />
      )}
      <IconButton label="Dismiss" icon="close" onPress={() => setDismissed([...dismissed, notice.text])} />
    </View>
  );
}
