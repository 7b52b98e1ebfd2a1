import { createLocalState } from './local-state';

export const DEVICE_OPTIONS = {
  platform: ['ios', 'android'],
  screen: ['1179x2556', '750x1334', '1080x2400', '1290x2796', '1640x2360'],
  fontScale: [1, 1.3, 2],
  hourCycle: [24, 12],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  exactAlarmPermission: ['granted', 'denied'],
  photoPermission: ['granted', 'denied'],
  cameraPermission: ['granted', 'denied', 'unavailable'],
} as const;

export const FAILURE_NAMES = [
  'storageRead',
  'storageWrite',
  'scheduler',
  'widgetBridge',
  'fullSizeCapture',
  'imageCapture',
  'photoSave',
  'photoPicker',
  'shareSheet',
  'filePicker',
  'clipboard',
] as const;

export type FailureName = (typeof FAILURE_NAMES)[number];

type DeviceOptions = { -readonly [Name in keyof typeof DEVICE_OPTIONS]: (typeof DEVICE_OPTIONS)[Name][number] };

type DeviceState = DeviceOptions & { clockOffsetMs: number; failures: FailureName[] };

const DEFAULT_STATE: DeviceState = {
  platform: 'ios',
  screen: '1179x2556',
  fontScale: 1,
  hourCycle: 24,
  notificationPermission: 'undetermined',
  exactAlarmPermission: 'granted',
  photoPermission: 'granted',
  cameraPermission: 'granted',
  clockOffsetMs: 0,
  failures: [],
};

/** The settings of the stand-in device, which the panel and the end-to-end tests control. */
export const deviceState = createLocalState('dev.device', DEFAULT_STATE);
// A test stores only the fields that it sets.
deviceState.setState((storedState) => ({ ...DEFAULT_STATE, ...storedState }));

export function throwIfFailing(name: FailureName): void {
  if (deviceState.getState().failures.includes(name)) throw new Error(`Simulated failure: ${name}`);
}
