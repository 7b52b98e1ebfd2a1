import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listTests } from '@/domain/schedule/changed-days';
import { joinText } from '@/domain/text/join-text';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';

import { CollapsedList, Section } from './Section';

export function TestsSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocalizer();
  const navigation = useAppNavigation();
  const today = useToday();
  const tests = listTests(useActiveSchedule(), today);
  return (
    <Section title={t('schoolYear.tests.title')} hint={tests.length === 0 && t('schoolYear.tests.hint')}>
      <CollapsedList
        items={tests}
        renderItem={({ date, subject, note, startMin }, index) => (
          <ListRow
            key={index}
            icon={PencilLine}
            title={subject}
            description={joinText([
              formatDate(date, 'short', today),
              startMin === null ? t('schoolYear.tests.noClass') : formatTime(startMin),
              note,
            ])}
            onPress={() => navigation.navigate('Day', { date })}
          />
        )}
      />
    </Section>
  );
}
