export default function RecallButton() {
  return null;
}
