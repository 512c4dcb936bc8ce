import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { counted } from "../../utils/counted.js";
import { useGoToCapture } from "../capture/useGoToCapture";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import DeleteDialog from "../common/DeleteDialog";
import IconButton from "../common/IconButton";

/** Reopen or delete the race that the gallery is filtered by, or see and share its results. */
export default function RaceActions({ race, tileCount }) {
  const { deleteRace, openRace } = useApp().races;
  const navigation = useNavigation();
  const goToCapture = useGoToCapture();
  const [isDeleting, setIsDeleting] = useState(false);

  function reopen() {
    openRace(race.id);
    goToCapture();
  }

  return (
    <View className="flex-row items-center gap-2 px-4 pt-2">
      <Button tone="green" icon="videocam" label="Reopen race" className="flex-1 gap-1 px-2 py-2" onPress={reopen} />
      <Button
        icon="list"
        label="Results"
        className="gap-1 px-3 py-2"
        onPress={() => navigation.navigate("Results", { raceId: race.id })}
      />
      <IconButton label="Delete race" icon="trash-outline" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${race.name}?`}
          message={`Its time zero, ${counted(tileCount, "finish", "finishes")} and ${counted(race.marks.length, "result")} go with it.`}
          onDelete={() => deleteRace(race.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}
