export const dj = {};
