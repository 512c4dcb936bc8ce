export const HOW_TO_ALLOW = "Allow Camera in this site's settings.";

/** A page cannot open the browser's settings, so this rejects with the way there. */
export async function openPermissionSettings() {
  throw new Error("Click the icon to the left of the address bar, and switch on Camera.");
}
