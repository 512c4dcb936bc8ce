import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { deleteRace } from "../../state/captureActions";
import { openRace } from "../../state/raceStore";
import { counted } from "../../utils/counted.js";
import Button from "../common/Button";
import DeleteDialog from "../common/DeleteDialog";
import IconButton from "../common/IconButton";
import ShareResultsButton from "../export/ShareResultsButton";

const CAPTURE = [{ name: "Home" }, { name: "Capture" }];

/** Reopen, share or delete the race that the gallery is filtered by. */
export default function RaceActions({ race, captureCount }) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  function reopen() {
    openRace(race.id);
    if (navigation.getState().routes.some(({ name }) => name === "Capture")) navigation.popTo("Capture");
    else navigation.reset({ index: 1, routes: CAPTURE });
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
