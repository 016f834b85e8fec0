export const loaders = {};
