import { useState } from "react";
import { View } from "react-native";
import Choice from "../common/Choice";
import PictureActions from "./PictureActions";
import PicturePreview from "./PicturePreview";
import { usePicture } from "./usePicture";

const VIEWS = [
  { value: "finishers", label: "Finishers" },
  { value: "whole", label: "Whole window" },
  { value: "slit", label: "Bare slit" },
];

export default function PictureMaker({ race, capture, intent }) {
  const [view, setView] = useState("finishers");
  const [attempt, setAttempt] = useState(0);
  const { value, hasFailed } = usePicture(race, capture, view, attempt);
  return (
    <>
      <PicturePreview uri={value?.preview.uri} hasFailed={hasFailed} onRetry={() => setAttempt(attempt + 1)} />
      <View className="w-full max-w-page gap-3 self-center p-3">
        <Choice options={VIEWS} value={view} onChange={setView} />
        <PictureActions capture={capture} picture={value?.picture} intent={intent} />
      </View>
    </>
  );
}
