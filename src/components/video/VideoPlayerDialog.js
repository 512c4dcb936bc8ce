export default function VideoPlayerDialog() {
  return null;
}
