import { useState } from "react";
import { readClip } from "../capture/start/clipFiles.js";
import { useApp, useAppStore } from "../components/common/appContext";
import DeleteDialog from "../components/common/DeleteDialog";
import IconButton from "../components/common/IconButton";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import { useLoaded } from "../components/common/useLoaded";
import ClipFinder from "../components/start/ClipFinder";
import { files } from "../device/files";

export default function StartFinderScreen({ navigation, route }) {
  const { deleteClips } = useApp().startClips;
  const { clipId } = route.params;
  const clip = useAppStore("startClips", ({ clips }) => clips[clipId]);
  const { value: contents, hasFailed } = useLoaded(clip?.id, () => readClip(files, clip));
  const [isDeleting, setIsDeleting] = useState(false);

  function remove() {
    navigation.goBack();
    deleteClips([clipId]);
  }

  return (
    <Page
      dark
      scrolls={false}
      title="Start-finder"
      actions={<IconButton label="Delete start clip" icon="trash-outline" onPress={() => setIsDeleting(true)} />}
    >
      {clip && contents ? (
        <ClipFinder key={clipId} clip={clip} contents={contents} />
      ) : (
        <Label soft className="p-4 text-center">
          {hasFailed
            ? "This clip cannot be read. Choose another time zero from the badge beside the clock."
            : "Opening…"}
        </Label>
      )}
      {isDeleting && (
        <DeleteDialog
          title="Delete this start clip?"
          message="The race keeps its time zero."
          onDelete={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}
