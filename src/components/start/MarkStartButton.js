export default function MarkStartButton() {
  return null;
}
