/** A phone has neither a wheel nor arrow keys; the web twin does the work. */
export function useMouseAndKeys() {}
