export default function LiveStrip() {
  return null;
}
