/** Writes a file into a job's folder, and resolves to its path. A `prefix` sets a second scan beside the first. */
export async function writeInFolder({ files, folder, prefix = "" }, name, bytes) {
  const path = `${folder}/${prefix}${name}`;
  await files.writeBytes(path, bytes);
  return path;
}
