// A browser has no photo library, and downloads instead.
export { download as addToLibrary } from "./download";

export const mayAddToLibrary = async () => true;
