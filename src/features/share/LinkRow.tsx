import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWebLink } from '@/domain/formats/link/encode-share-link';
import { useAdapters } from '@/platform/adapters-context';
import { Chip } from '@/ui/Chip';
import { ListRow } from '@/ui/ListRow';
import { CHIP_INSET, PAGE_MARGIN } from '@/ui/theme/tokens';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { Touchable } from '@/ui/Touchable';
import { useExclusiveTask } from '@/ui/use-exclusive-task';
import { useIsLargeText } from '@/ui/use-font-scale';

/** The row opens the share sheet. Copy is its sibling, because screen readers cannot reach a nested button. */
export function LinkRow({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard, shareSheet } = useAdapters();
  const showToast = useShowToast();
  const isLargeText = useIsLargeText();
  const runExclusiveTask = useExclusiveTask();

  function shareLink(): void {
    runExclusiveTask(() => shareSheet.shareText(link)).catch(() => showToast({ message: t('share.link.shareFailed') }));
  }

  function copyLink(): void {
    clipboard.writeText(link).then(
      () => showToast({ message: t('share.link.copied') }),
      () => showToast({ message: t('share.link.copyFailed') }),
    );
  }

  return (
    <View style={!isLargeText && styles.row}>
      <Touchable onPress={shareLink} style={[styles.shareButton, !isLargeText && styles.fill]}>
        <ListRow
          isEmphasized
          icon={Link}
          title={t('share.link.title')}
          description={t(isWebLink(link) ? 'share.link.webDescription' : 'share.link.appDescription')}
        />
      </Touchable>
      <View style={isLargeText && styles.stackedCopy}>
        <Chip role="button" icon={Copy} label={t('share.link.copy')} onPress={copyLink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -CHIP_INSET },
  fill: { flex: 1 },
  shareButton: { marginLeft: -PAGE_MARGIN, paddingLeft: PAGE_MARGIN },
  stackedCopy: { alignSelf: 'flex-start', marginLeft: 28 },
});
