export const musicLibrary = {};
