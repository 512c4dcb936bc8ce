import { scheduleOnUI } from "react-native-worklets";

/**
 * Runs the worklet `dispose(value)` once nothing draws with `value` any more. The timer lets every effect of the
 * present render stop its drawing, and the UI thread takes those stops and this in turn.
 */
export const afterDrawing = (dispose, value) => void setTimeout(() => scheduleOnUI(dispose, value));
