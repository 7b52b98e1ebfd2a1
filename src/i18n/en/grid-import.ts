export const gridImport = {} as const;
