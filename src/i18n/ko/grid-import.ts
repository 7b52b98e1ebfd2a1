export const gridImport = {};
