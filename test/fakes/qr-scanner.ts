import { useEffect } from 'react';

/** Assign `access` to set the permission. `viewfinder` holds the props of the mounted viewfinder, or null. */
export function createFakeQrScanner() {
  const scanner = {
    access: 'granted',
    viewfinder: null,
    getAccess: jest.fn(async () => scanner.access),
    requestAccess: jest.fn(async () => scanner.access),
    Viewfinder(props) {
      useEffect(() => {
        scanner.viewfinder = props;
        return () => void (scanner.viewfinder = null);
      });
      return null;
    },
  };
  return scanner;
}
