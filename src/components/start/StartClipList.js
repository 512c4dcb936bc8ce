export default function StartClipList() {
  return null;
}
