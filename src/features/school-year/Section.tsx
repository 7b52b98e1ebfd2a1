import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';

const COLLAPSED_ROW_COUNT = 6;

type SectionProps = PropsWithChildren<{
  title: string;
  /** Says what belongs in a section that is empty. */
  hint?: string | false;
  addAction?: { label: string; onPress: () => void };
}>;

export function Section({ title, hint, addAction, children }: SectionProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <Text role="heading" variant="caption" color="textSecondary">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="label" style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
      {addAction && (
        <View style={styles.action}>
          <TextButton icon={Plus} {...addAction} />
        </View>
      )}
    </View>
  );
}

type CollapsedListProps<Item> = {
  items: Item[];
  isUpcoming?: (item: Item) => boolean;
  showsAll?: boolean;
  renderItem: (item: Item, index: number) => ReactElement;
};

/** Shows the first few upcoming items, and the others on request. */
export function CollapsedList<Item>({
  items,
  isUpcoming,
  showsAll,
  renderItem,
}: CollapsedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const upcomingItems = isUpcoming ? items.filter(isUpcoming) : items;
  const shownItems = showsAll || isExpanded ? items : upcomingItems.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {shownItems.map(renderItem)}
      {shownItems.length < items.length && (
        <View style={styles.action}>
          <TextButton
            size="small"
            icon={ChevronDown}
            label={t('schoolYear.showAll', { number: items.length })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 6 },
  action: { alignItems: 'flex-start' },
});
