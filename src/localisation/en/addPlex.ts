export const addPlex = {};
