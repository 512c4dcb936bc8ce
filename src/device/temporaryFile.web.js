export const dropTemporaryFile = async (uri) => URL.revokeObjectURL(uri);

/** Reads a blob that a library left for us, and lets it go. */
export async function takeTemporaryFile(uri) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  await dropTemporaryFile(uri);
  return bytes;
}

/** Blobs end with the page. */
export async function clearTemporaryFiles() {}
