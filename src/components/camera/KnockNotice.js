import { useApp, useAppStore } from "../common/appContext";
import Pill from "../common/Pill";
import Touch from "../common/Touch";

/** Stays until the guide is moved, the phone is put back, or the timer says that the guide is right. */
export default function KnockNotice() {
  const isKnocked = useAppStore("knock", (state) => state.isKnocked);
  const { confirmGuide } = useApp().knock;
  if (!isKnocked) return null;
  return (
    <Touch label="The guide is on the finish" onPress={confirmGuide} className="self-start">
      <Pill role="alert" tone="red" icon="warning" className="grow">
        {"The phone has been knocked.\nDrag the guide to the finish, or tap here to keep it."}
      </Pill>
    </Touch>
  );
}
