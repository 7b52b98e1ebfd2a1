import { render, renderHook } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { createQrScanner } from '@/platform/native/qr-scanner';
import { useQrOutput as useAndroidQrOutput } from '@/platform/native/use-qr-output.android';

// Each mocked output is the options object that created it.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(async () => ({ id: 'back' })),
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: (options) => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: (options) => options }));

const scanner = createQrScanner();

beforeEach(() => {
  jest.clearAllMocks();
  VisionCamera.cameraPermissionStatus = 'not-determined';
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps status %s to %s without a prompt', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await scanner.requestAccess()).toBe(expected);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the prompt result %s to %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await scanner.requestAccess()).toBe(expected);
});

test('returns unavailable without a prompt when there is no rear camera', async () => {
  getDefaultCameraDevice.mockResolvedValueOnce(undefined);

  expect(await scanner.requestAccess()).toBe('unavailable');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('reports each code that has text on iOS', () => {
  const onScan = jest.fn();
  render(<scanner.Viewfinder onScan={onScan} onError={jest.fn()} />);

  Camera.mock.lastCall[0].outputs[0].onObjectsScanned([{ value: undefined }, { faceID: 1 }, { value: 'text' }]);

  expect(onScan.mock.calls).toEqual([['text']]);
});

test('reports each code that has text on Android', () => {
  const onScan = jest.fn();
  const { result } = renderHook(() => useAndroidQrOutput({ onScan, onError: jest.fn() }));

  result.current.onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'text' }]);

  expect(onScan.mock.calls).toEqual([['text']]);
});
