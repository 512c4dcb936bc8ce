/** The version of stored records. A change of format raises it, and adds a step to state/storage/migrations.js. */
export const FORMAT_VERSION = 2;
