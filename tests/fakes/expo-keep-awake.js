/** The tags that hold the screen on. */
export const holders = new Set();

/** Android's window, whose flag is set by the first tag and cleared by the last. A new activity's is clear. */
export const screenWindow = { staysOn: false };

export async function activateKeepAwakeAsync(tag) {
  if (holders.size === 0) screenWindow.staysOn = true;
  holders.add(tag);
}

export async function deactivateKeepAwake(tag) {
  if (holders.delete(tag) && holders.size === 0) screenWindow.staysOn = false;
}
