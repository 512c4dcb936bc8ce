export const holdVideo = () => ({ cut: async () => null, release() {} });

export function watchVideo() {}
