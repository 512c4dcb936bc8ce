export function useKeyActions() {}
