export { randomUUID } from "node:crypto";
export const getRandomValues = (array) => require("node:crypto").randomFillSync(array);
