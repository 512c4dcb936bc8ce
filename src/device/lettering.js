export { createParagraphLettering as createLettering } from "../media/picture/paragraphLettering.js";
