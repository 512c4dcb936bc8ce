import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import Icon from "../common/Icon";
import StartBadge from "../common/StartBadge";
import Touch from "../common/Touch";
import TimeZeroDialog from "../races/TimeZeroDialog";

/** The start badge, which opens the race's other possible time zeros. */
export default function TimeZeroButton({ race }) {
  const [isOpen, setIsOpen] = useState(false);
  // iOS takes a dialog away, unannounced, when a screen such as Result opens over it.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", () => setIsOpen(false)), [navigation]);
  return (
    <>
      <Touch label="Time zero" className="shrink flex-row items-center gap-1" onPress={() => setIsOpen(true)}>
        <StartBadge race={race} />
        <Icon name="chevron-down" size={16} />
      </Touch>
      {isOpen && <TimeZeroDialog race={race} onClose={() => setIsOpen(false)} />}
    </>
  );
}
