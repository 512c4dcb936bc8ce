export function* buildFineScan() {
  return null;
}
