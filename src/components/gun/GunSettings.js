export default function GunSettings() {
  return null;
}
