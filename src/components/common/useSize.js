import { useState } from "react";

/** A view's `{ width, height }`, which is `guess` until its first layout, and the `onLayout` to give it. */
export function useSize(guess) {
  const [size, setSize] = useState(guess);
  function onLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    if (width > 0 && height > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onLayout];
}
