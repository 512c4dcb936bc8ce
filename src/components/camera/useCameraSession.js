export function useCameraSession() {}
