import { View } from "react-native";
import { selectIsSaving, selectIsSharing } from "../../state/exports/createExports";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";

/** Beyond this many pages, saving all is no longer what one tap should do. */
const MOST_PAGES = 30;

/** The button for what the user came to do, `intent`, is the coloured one. `picture` is undefined until it is made. */
export default function PictureActions({ race, picture, pageCount, intent }) {
  const { savePicture, saveAllPages, sharePicture } = useApp().exports;
  const isSaving = useAppStore("exports", selectIsSaving("image", race));
  const isSharing = useAppStore("exports", selectIsSharing);
  const look = { stacked: true, className: "flex-1", disabled: !picture || isSaving || isSharing };
  const savesAll = pageCount > 1 && pageCount <= MOST_PAGES;
  return (
    <View className="flex-row gap-2">
      <Button
        {...look}
        tone={intent === "save" ? "green" : undefined}
        icon={isSaving ? "hourglass" : "download"}
        label={savesAll ? `Save all ${pageCount}` : "Save image"}
        text={isSaving ? "Saving…" : undefined}
        onPress={() => (savesAll ? saveAllPages : savePicture)(race, picture)}
      />
      {savesAll && (
        <Button {...look} icon="download-outline" label="Save this page" onPress={() => savePicture(race, picture)} />
      )}
      <Button
        {...look}
        tone={intent === "share" ? "blue" : undefined}
        icon="share-social"
        label={pageCount > 1 ? "Share this page" : "Share image"}
        onPress={() => sharePicture(picture)}
      />
    </View>
  );
}
