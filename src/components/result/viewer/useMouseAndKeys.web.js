import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { timeSign } from "../../../media/draw/axis.js";
import { panBy, project, spotOf, zoomAbout } from "../../../media/viewer/viewport.js";
import { showView } from "./useStageGesture";

const WHEEL_PX_PER_DOUBLING = 300;
const WHEEL_REST_MS = 80;
const KEY_ZOOM = 1.5;

/**
 * Over the element in `ref` the wheel zooms, and scrolls if turned sideways or with Shift. Left and right nudge the
 * cursor, ten columns with Shift; + and - zoom about it. Up and down are Start/Stop and Record.
 */
export function useMouseAndKeys(ref, live, stage, onNudge) {
  const isFocused = useIsFocused();
  const restTimer = useRef();

  function show(view) {
    showView(live, stage, view);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => live.settle(live.cursor.get()), WHEEL_REST_MS);
  }

  const onWheel = useEffectEvent((event) => {
    event.preventDefault();
    const { deltaX, deltaY, shiftKey } = event;
    const view = live.view.get();
    if (shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) return show(panBy(view, stage, -(deltaX || deltaY), 0));
    const { left, top } = ref.current.getBoundingClientRect();
    const spot = { x: event.clientX - left, y: event.clientY - top };
    show(zoomAbout(view, stage, 2 ** (-deltaY / WHEEL_PX_PER_DOUBLING), spot));
  });

  const onKey = useEffectEvent((event) => {
    if (event.altKey || event.ctrlKey || event.metaKey || document.querySelector("[aria-modal], input:focus")) return;
    const rightward = { ArrowLeft: -1, ArrowRight: 1 }[event.key];
    const factor = { "+": KEY_ZOOM, "=": KEY_ZOOM, "-": 1 / KEY_ZOOM }[event.key];
    const view = live.view.get();
    if (rightward) onNudge(rightward * timeSign(stage.timeline.direction) * (event.shiftKey ? 10 : 1));
    if (factor) show(zoomAbout(view, stage, factor, spotOf(project(view, stage), live.cursor.get())));
    if (rightward || factor) event.preventDefault();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    const { signal } = listening;
    ref.current.addEventListener("wheel", onWheel, { passive: false, signal });
    window.addEventListener("keydown", onKey, { signal });
    return () => listening.abort();
  }, [ref, isFocused]);
}
