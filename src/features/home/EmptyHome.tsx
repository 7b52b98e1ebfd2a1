import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';

import { CLASS_PALETTE } from '@/domain/layout/color';
import type { Schedule } from '@/domain/schedule/types';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useColors } from '@/ui/theme/use-colors';

/** On a shorter screen the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

const ILLUSTRATION_BLOCKS = [
  { x: 15, y: 17, height: 52, fill: CLASS_PALETTE.blue },
  { x: 15, y: 91, height: 40, fill: CLASS_PALETTE.violet },
  { x: 55, y: 39, height: 36, fill: CLASS_PALETTE.coral },
  { x: 55, y: 95, height: 36, fill: CLASS_PALETTE.lime },
  { x: 135, y: 17, height: 36, fill: CLASS_PALETTE.yellow },
  { x: 135, y: 75, height: 56, fill: CLASS_PALETTE.mint },
];

function WeekIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={186} height={148}>
        <Rect width={186} height={148} rx={18} fill={colors.surface} />
        {ILLUSTRATION_BLOCKS.map((block) => (
          <Rect key={block.fill} {...block} width={36} rx={8} />
        ))}
        <Rect
          x={95}
          y={51}
          width={35}
          height={46}
          rx={8}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.6}
          strokeDasharray="4 3"
        />
        <Path d="M105.5 74h14m-7-7v14" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

export function EmptyHome({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = useSafeAreaFrame();

  function openQuickFill(): void {
    if (schedule.bellSchedules.length > 0) navigation.navigate('QuickFill');
    else navigation.navigate('Periods', { continuesToQuickFill: true });
  }

  return (
    <EmptyState
      illustration={height >= MIN_ILLUSTRATED_HEIGHT && <WeekIllustration />}
      title={t('common.noClassesYet')}
      message={t('home.empty.message')}
    >
      <Button label={t('common.addClass')} onPress={() => navigation.navigate('ClassEditor')} />
      <Button label={t('home.empty.fillPeriods')} variant="secondary" onPress={openQuickFill} />
      <Button label={t('home.empty.import')} variant="text" onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}
