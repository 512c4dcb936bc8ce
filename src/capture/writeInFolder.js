/** Writes a file into a job's folder, and resolves to its path. */
export async function writeInFolder({ files, folder }, name, bytes) {
  const path = `${folder}/${name}`;
  await files.writeBytes(path, bytes);
  return path;
}
