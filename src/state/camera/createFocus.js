/** The spot that the timer tapped, as `focus` in the camera's store. It outlasts every restart of the camera. */
export function createFocus(store) {
  /** Holds focus and exposure on a point of the upright frame, given as fractions. */
  async function focusAt(point) {
    const { source } = store.getState();
    if (!source?.focusAt) return;
    const asked = { point, status: "focusing" };
    store.setState({ focus: asked });
    const outcome = await source.focusAt(point).then(
      (held) => ({ ...held, status: "held" }),
      () => ({ status: "failed" }),
    );
    // A newer tap or a restart cancels this one, whose failure is then of no interest.
    if (store.getState().focus === asked && store.getState().source === source)
      store.setState({ focus: { point, ...outcome } });
  }

  /** Call it when a source's first frames have come: a camera forgets its focus as it closes. */
  function focusAgain() {
    const { focus } = store.getState();
    if (focus) focusAt(focus.point);
  }

  return { focusAt, focusAgain };
}
