export const addJellyfin = {};
