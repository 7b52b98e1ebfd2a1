/** Writes to the device's own log. Nothing is sent anywhere. */
export type ErrorLog = { logError: (operationName: string, error: unknown) => void };
