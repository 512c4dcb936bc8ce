export default function ExportActions() {
  return null;
}
