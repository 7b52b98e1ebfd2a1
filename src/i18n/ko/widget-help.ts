export const widgetHelp = {};
