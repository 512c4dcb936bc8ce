export default function CameraNotices() {
  return null;
}
