import { useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { selectCapturesOf } from "../../state/captures/createCaptures";
import { inTimeOrder } from "../../state/exports/createPictureMaker";
import { useAppStore } from "../common/appContext";
import Choice from "../common/Choice";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import PictureActions from "./PictureActions";
import PicturePreview from "./PicturePreview";
import { usePicture } from "./usePicture";

const VIEWS = [
  { value: "finishers", label: "Finishers" },
  { value: "whole", label: "All filmed" },
  { value: "slit", label: "Bare slit" },
];

function Pager({ pageIndex, pageCount, onChange }) {
  const turns = (to) => ({ repeats: true, disabled: to < 0 || to >= pageCount, onPress: () => onChange(to) });
  return (
    <View className="flex-row items-center justify-center gap-3">
      <IconButton icon="chevron-back" label="Previous page" {...turns(pageIndex - 1)} />
      <Label bold aria-live="polite">{`Page ${pageIndex + 1} of ${pageCount}`}</Label>
      <IconButton icon="chevron-forward" label="Next page" {...turns(pageIndex + 1)} />
    </View>
  );
}

/** The bare slit opens on `captureId`. */
export default function PictureMaker({ race, captureId, intent }) {
  const captures = useAppStore(
    "captures",
    useShallow((state) => inTimeOrder(selectCapturesOf(race.id, state))),
  );
  // The count of pages is known from the last one that was made, and outlasts it while the next is on its way.
  const [shown, setShown] = useState({ view: "finishers", pageIndex: 0, pageCount: 1, attempt: 0 });
  const { value, hasFailed, isWaiting } = usePicture(race, captures, shown);
  const pageCount = value?.picture.pageCount ?? shown.pageCount;
  const pageIndex = Math.min(shown.pageIndex, pageCount - 1);
  const change = (changes) => setShown({ ...shown, pageCount, ...changes });

  function showView(view) {
    const ownIndex = view === "slit" ? captures.findIndex(({ id }) => id === captureId) : 0;
    change({ view, pageIndex: Math.max(ownIndex, 0), pageCount: 1 });
  }

  return (
    <>
      <PicturePreview
        {...{ uri: value?.preview.uri, hasFailed, isWaiting }}
        onRetry={() => change({ attempt: shown.attempt + 1 })}
      />
      <View className="w-full max-w-page gap-3 self-center p-3">
        {pageCount > 1 && <Pager {...{ pageIndex, pageCount }} onChange={(to) => change({ pageIndex: to })} />}
        <Choice options={VIEWS} value={shown.view} onChange={showView} />
        <PictureActions race={race} picture={value?.picture} pageCount={pageCount} intent={intent} />
      </View>
    </>
  );
}
