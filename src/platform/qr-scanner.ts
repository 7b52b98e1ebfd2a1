import type { ComponentType } from 'react';

/** `unavailable` means that the device has no rear camera. */
export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export type ViewfinderProps = {
  /** Called for each camera frame that contains a QR code, so it repeats while the code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
};

export type QrScanner = {
  /** Never shows the permission prompt. */
  getAccess: () => Promise<CameraAccess>;
  /** Shows the permission prompt when the system still allows it. */
  requestAccess: () => Promise<CameraAccess>;
  /** Fills its parent and scans while it is mounted. It requires `granted` access. */
  Viewfinder: ComponentType<ViewfinderProps>;
};
