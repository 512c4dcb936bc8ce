import { useStoredVideo } from "./useStoredVideo";
import { AlignmentNotice, StillPicture } from "./VideoPicture";
import VideoStage from "./VideoStage";

/**
 * Exactly frame `index` of the video at `path`, whose frames have `times`, letterboxed. `style` gives it a size.
 * `isAligned` is false or null where those times are not known to be the frames' own.
 */
export default function VideoFrame({ path, times, index, guideX, isAligned, style }) {
  return (
    <VideoStage video={useStoredVideo(path)} style={style} overlay={isAligned ? null : () => <AlignmentNotice />}>
      {(uri) => <StillPicture uri={uri} fileMs={times[index] - times[0]} guideX={guideX} />}
    </VideoStage>
  );
}
