export default function CameraStage() {
  return null;
}
