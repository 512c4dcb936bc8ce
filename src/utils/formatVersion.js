/** Of everything that the app stores. Raising it needs a migration, and a sample of the old format in the tests. */
export const FORMAT_VERSION = 1;
