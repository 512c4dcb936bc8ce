export const cutFromFile = async () => null;
