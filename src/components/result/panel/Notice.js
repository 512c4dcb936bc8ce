import { useState } from "react";
import { View } from "react-native";
import { colours } from "../../../utils/theme.js";
import { useApp, useAppStore } from "../../common/appContext";
import Button from "../../common/Button";
import Icon from "../../common/Icon";
import IconButton from "../../common/IconButton";
import Label from "../../common/Label";

const WAYS = { ltr: "left to right", rtl: "right to left" };

/** The offer to correct the direction setting, where athletes were seen to run against it. */
function useDirectionOffer({ direction, isDemo }, timeline) {
  const { settings, toasts } = useApp();
  const setting = useAppStore("settings", (state) => state.direction);
  const ran = timeline.direction;
  if (isDemo || timeline.suggestions.length === 0 || ran === direction || ran === setting) return [];
  function correct() {
    settings.changeSettings({ direction: ran });
    toasts.showToast(`Direction is now ${WAYS[ran]}.`, "success");
  }
  return [{ text: `They ran ${WAYS[ran]}, against the direction setting.`, correct }];
}

/** The gravest notice that has not been put away, or null, with its `dismiss`. More lists them all. */
export function useNotice(notices, capture, timeline) {
  const [dismissed, setDismissed] = useState([]);
  const offers = useDirectionOffer(capture, timeline);
  const notice = [...notices.filter(({ isUrgent }) => isUrgent), ...offers].find(
    ({ text }) => !dismissed.includes(text),
  );
  return notice ? { ...notice, dismiss: () => setDismissed([...dismissed, notice.text]) } : null;
}

export default function Notice({ text, correct, dismiss }) {
  return (
    <View className="flex-row items-center gap-2 pl-3">
      <Icon name="warning" size={18} colour={colours.orange} />
      <Label role="alert" size="caption" maxFontSizeMultiplier={1.3} numberOfLines={3} className="flex-1">
        {text}
      </Label>
      {correct && <Button label="Correct the setting" text="Fix" className="px-3 py-1" onPress={correct} />}
      <IconButton label="Dismiss" icon="close" onPress={dismiss} />
    </View>
  );
}
