import { useState } from "react";
import { parseSlowdown } from "../../../capture/video/footage.js";
import Button from "../../common/Button";
import Dialog from "../../common/Dialog";
import Field from "../../common/Field";
import Hint from "../../common/Hint";
import { useTypedAnswer } from "../../common/useTypedAnswer";

/** Asks how many times slower than life `footage` plays. Nothing in a file settles that, so there is no default. */
export default function SlowdownDialog({ footage: { fps, filmedFps }, onChoose, onClose }) {
  const isTagged = filmedFps > fps * 1.2;
  const [isSlowed, setIsSlowed] = useState(false);
  const firstText = isTagged ? String(Math.round((filmedFps / Math.round(fps)) * 100) / 100) : "";
  const { choose, submit, field } = useTypedAnswer(firstText, parseSlowdown, { onChoose, onClose });
  const rates = `It plays at ${Math.round(fps)} fps${isTagged ? `, and says that it was filmed at ${filmedFps}` : ""}.`;

  return (
    <Dialog
      icon="speedometer"
      tint="violet"
      title={isSlowed ? "How much was it slowed?" : "Is this video in slow motion?"}
      message={`${rates} Use the original file if you can: a shared copy may have been slowed.`}
      onClose={onClose}
    >
      {isSlowed ? (
        <>
          <Field
            label="Times slower than life"
            placeholder="8 for 240 fps played at 30"
            inputMode="decimal"
            {...field}
          />
          <Hint text="The start and every finish must be slowed alike. Where the speed changes between them, only the original gives true times." />
          <Button tone="blue" label="Scan at this speed" onPress={submit} />
        </>
      ) : (
        <>
          <Button label="No, it is real speed" onPress={() => choose(1)} />
          <Button label="Yes, it is slowed" onPress={() => setIsSlowed(true)} />
        </>
      )}
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
