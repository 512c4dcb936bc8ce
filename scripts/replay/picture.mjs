export async function writePicture() {}
