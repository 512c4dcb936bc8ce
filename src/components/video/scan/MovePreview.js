import { useEffect, useState } from "react";
import { Image, ScrollView, View } from "react-native";
import { readFindings } from "../../../capture/readCapture.js";
import { formatInstant } from "../../../timing/format.js";
import { counted } from "../../../utils/counted.js";
import { useApp } from "../../common/appContext";
import Button from "../../common/Button";
import Label from "../../common/Label";
import { useFileUri } from "../../common/useFileUri";
import { useLoaded } from "../../common/useLoaded";

const MOST_TIMES = 12;

/** The picture of the first finishers in `captures`, and the times that their scans suggest. */
function Scans({ title, race, captures }) {
  const { files } = useApp().devices;
  const { value: found } = useLoaded(title, () => Promise.all(captures.map((each) => readFindings(files, each))));
  const times = found?.flatMap((findings) => findings?.suggestions ?? []).map(({ epochMs }) => epochMs);
  const pictured = found && (captures.find((_, index) => found[index]?.suggestions.length > 0) ?? captures[0]);
  const uri = useFileUri(pictured?.thumbnailPath);
  return (
    <View testID={title} className="flex-1 gap-1">
      <Label bold>{title}</Label>
      <View className="aspect-square overflow-hidden rounded-control bg-ink">
        {uri && <Image aria-label={title} source={{ uri }} style={{ width: "100%", height: "100%" }} />}
      </View>
      <Label soft size="caption">
        {times ? `${counted(times.length, "athlete")} found` : " "}
      </Label>
      {times?.slice(0, MOST_TIMES).map((epochMs, index) => (
        <Label key={index}>{formatInstant(epochMs, race.startEpochMs)}</Label>
      ))}
      {times?.length > MOST_TIMES && <Label soft>{`and ${times.length - MOST_TIMES} more`}</Label>}
    </View>
  );
}

/** The old scans beside those of a `move`, which is discarded unless it is accepted here. */
export default function MovePreview({ race, move, onAccepted, onRefused }) {
  const { captures, lineMover, toasts } = useApp();
  const [old] = useState(() => move.ids.map(captures.captureById));
  const marks = race.marks.filter(({ captureId }) => move.ids.includes(captureId));
  useEffect(() => () => void lineMover.discardMove(move), [lineMover, move]);

  function accept() {
    lineMover.acceptMove(move);
    toasts.showToast(
      `The line is moved.${marks.length ? ` Read ${counted(marks.length, "mark")} again.` : ""}`,
      "success",
    );
    onAccepted();
  }

  return (
    <View className="w-full max-w-page flex-1 gap-2 self-center px-3 pb-2">
      <ScrollView contentContainerClassName="flex-row gap-3">
        <Scans title="Old line" race={race} captures={old} />
        <Scans
          title="New line"
          race={race}
          captures={old.map((each, index) => ({ ...each, ...move.changes[index] }))}
        />
      </ScrollView>
      {marks.length > 0 && (
        <Label soft size="caption" className="text-center">
          {`With the new scan, ${counted(marks.length, "mark")} must be read again.`}
        </Label>
      )}
      <Button label="Keep the old scan" onPress={onRefused} />
      <Button tone="blue" icon="checkmark" label="Use the new scan" onPress={accept} />
    </View>
  );
}
