export const routes = {};

export const collections = {};

export const errorStatuses = {};
