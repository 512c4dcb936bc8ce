/** A browser has no BackHandler. */
export function useBackButton() {}
