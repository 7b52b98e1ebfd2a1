export const linkImport = {} as const;
