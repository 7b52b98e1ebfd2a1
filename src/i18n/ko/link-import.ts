export const linkImport = {};
