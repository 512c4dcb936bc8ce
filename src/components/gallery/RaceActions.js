import { useState } from "react";
import { View } from "react-native";
import { counted } from "../../utils/counted.js";
import { useGoToCapture } from "../capture/useGoToCapture";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import DeleteDialog from "../common/DeleteDialog";
import IconButton from "../common/IconButton";
import ShareResultsButton from "../export/ShareResultsButton";

/** Reopen, share or delete the race that the gallery is filtered by. */
export default function RaceActions({ race, captureCount }) {
  const { deleteRace, openRace } = useApp().races;
  const goToCapture = useGoToCapture();
  const [isDeleting, setIsDeleting] = useState(false);

  function reopen() {
    openRace(race.id);
    goToCapture();
  }

  return (
    <View className="flex-row items-center gap-2 px-4 pt-2">
      <Button tone="green" icon="videocam" label="Reopen race" className="flex-1 py-2" onPress={reopen} />
      <ShareResultsButton race={race} />
      <IconButton label="Delete race" icon="trash-outline" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${race.name}?`}
          message={`Its time zero and ${counted(captureCount, "finish", "finishes")}, with all their marks, go with it.`}
          onDelete={() => deleteRace(race.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}
