import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { ViewfinderProps } from '@/platform/qr-scanner';

import { useQrOutput } from './use-qr-output';

export function QrViewfinder(props: ViewfinderProps): ReactElement {
  const output = useQrOutput(props);
  return <Camera isActive device="back" outputs={[output]} onError={props.onError} style={StyleSheet.absoluteFill} />;
}
