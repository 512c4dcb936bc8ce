import { useStillPlayer } from "../../device/video/player";
import ClipPicture from "./ClipPicture";
import ClipStage from "./ClipStage";

function Still({ uri, fileMs, guideX }) {
  return <ClipPicture {...useStillPlayer(uri, fileMs)} guideX={guideX} />;
}

/** Exactly frame `index` of the clip at `path`, whose frames have `times`, letterboxed. `style` gives it a size. */
export default function VideoFrame({ path, times, index, guideX, style }) {
  return (
    <ClipStage path={path} style={style}>
      {(uri) => <Still uri={uri} fileMs={times[index] - times[0]} guideX={guideX} />}
    </ClipStage>
  );
}
