export default function VideoFrame() {
  return null;
}
