export const widgetHelp = {} as const;
