import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A sheet takes 220 ms to slide out, so less of the double tap interval remains after it has closed. */
const TIMEOUTS_MS = { open: 350, close: 130 };

/** Covers its parent briefly after it mounts, so that a second tap cannot press the control that is now under it. */
export function DoubleTapGuard({ after }: { after: keyof typeof TIMEOUTS_MS }): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), TIMEOUTS_MS[after]);
    return () => clearTimeout(timer);
  }, [after]);
  // A collapsable view without a background is flattened, and then receives no touch.
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
