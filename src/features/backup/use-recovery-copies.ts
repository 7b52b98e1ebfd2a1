import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/platform/adapters-context';
import { useAppState } from '@/store/hooks';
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
  const isUnreadable = useAppState((state) => state.loadStatus === 'unreadable');
  const [copies, setCopies] = useState<RecoveryCopy[] | null>([]);

  const loadCopies = useCallback(async () => {
    setCopies(await listRecoveryCopies(storage, isUnreadable).catch(() => null));
  }, [storage, isUnreadable]);

  useEffect(() => void loadCopies(), [loadCopies]);

  async function deleteCopy(createdAt: string): Promise<void> {
    await deleteRecoveryCopy(storage, createdAt).catch(() => showToast({ message: t('backup.recovery.deleteFailed') }));
    await loadCopies();
  }

  return { copies, loadCopies, deleteCopy };
}
