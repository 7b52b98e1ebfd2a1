import type { ErrorLog } from '@/platform/error-log';

/** React Native passes `console.error` to logcat and os_log. A release build for iOS drops the lower levels. */
export const errorLog: ErrorLog = {
  logError: (operationName, error) => console.error(`${operationName} failed`, error),
};
