import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '@/platform/adapters-context';
import type { CameraAccess } from '@/platform/qr-scanner';

type CameraStatus = CameraAccess | 'starting' | 'failed';

/** Requests camera access on mount, and checks it again when the user returns from the system settings. */
export function useCameraStatus(): { status: CameraStatus; startCamera: () => void; reportFailure: () => void } {
  const { qrScanner, appLifecycle } = useAdapters();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const reportFailure = useCallback(() => setStatus('failed'), []);
  const startCamera = useCallback(() => {
    setStatus('starting');
    qrScanner.requestAccess().then(setStatus, reportFailure);
  }, [qrScanner, reportFailure]);

  useEffect(startCamera, [startCamera]);
  useEffect(() => {
    if (status !== 'denied') return;
    return appLifecycle.subscribeToForeground(() => void qrScanner.getAccess().then(setStatus, reportFailure));
  }, [status, appLifecycle, qrScanner, reportFailure]);

  return { status, startCamera, reportFailure };
}
