import { useState } from "react";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import ShareResultsDialog from "../meet/ShareResultsDialog";

/** Sends a race's picture, the video of `span`, or its results. It stays until the share sheet has had its file. */
export default function ShareDialog({ race, span, onChoosePage, onClose }) {
  const { shareFinishers, shareVideo } = useApp().exports;
  const [chosen, setChosen] = useState(null);

  const sends = (label, send) => ({
    label,
    text: chosen === label ? "Preparing…" : label,
    disabled: chosen !== null,
    async onPress() {
      setChosen(label);
      await send();
      onClose();
    },
  });

  if (chosen === "results") return <ShareResultsDialog races={[race]} onClose={onClose} />;
  return (
    <Dialog icon="share-social" title="Share" message={race.name} onClose={onClose}>
      <Button tone="blue" icon="image" {...sends("Picture with times", () => shareFinishers(race, onChoosePage))} />
      <Button icon="videocam" {...sends("Video of what is in view", () => shareVideo(race, span))} />
      <Button icon="document-text" label="Results" disabled={chosen !== null} onPress={() => setChosen("results")} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
