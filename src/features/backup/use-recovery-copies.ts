import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/platform/adapters-context';
import { useAppState, useAppStore } from '@/store/hooks';
import { deleteRecoveryCopy, listRecoveryCopies, type RecoveryCopy } from '@/store/recovery-copies';
import { useShowToast } from '@/ui/toast/ToastProvider';

type RecoveryCopies = {
  /** Null when storage cannot be read. */
  copies: RecoveryCopy[] | null;
  loadCopies: () => Promise<void>;
  deleteCopy: (createdAt: string) => Promise<void>;
};

export function useRecoveryCopies(): RecoveryCopies {
  const { t } = useTranslation();
  const { storage } = useAdapters();
  const showToast = useShowToast();
  const { finishRecovery } = useAppStore();
  const hasPendingRecovery = useAppState((state) => state.hasPendingRecovery);
  const [copies, setCopies] = useState<RecoveryCopy[] | null>([]);

  const loadCopies = useCallback(async () => {
    setCopies(await listRecoveryCopies(storage, hasPendingRecovery).catch(() => null));
  }, [storage, hasPendingRecovery]);

  useEffect(() => void loadCopies(), [loadCopies]);

  async function deleteCopy(createdAt: string): Promise<void> {
    await deleteRecoveryCopy(storage, createdAt).then(finishRecovery, () =>
      showToast({ message: t('backup.recovery.deleteFailed') }),
    );
    await loadCopies();
  }

  return { copies, loadCopies, deleteCopy };
}
