export default function KeySettings() {
  return null;
}
