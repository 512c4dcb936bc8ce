/** Gives Escape to `close`, until the returned function is called. */
export function onDismiss(close) {
  const notice = ({ key }) => key === "Escape" && close();
  // A text field keeps its keys from bubbling.
  window.addEventListener("keydown", notice, true);
  return () => window.removeEventListener("keydown", notice, true);
}
