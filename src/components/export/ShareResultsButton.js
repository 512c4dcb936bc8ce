export default function ShareResultsButton() {
  return null;
}
