import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { addDays, DAYS_PER_WEEK, type IsoDate } from '@/domain/time/date';

/** A drag of this many points is a swipe when it is horizontal, and a scroll when it is vertical. */
const DRAG_THRESHOLD = 14;
/** A release settles on the page nearest to where its velocity leads in this many seconds. */
const PROJECTION_SECONDS = 0.25;
/** The fraction of a page that a drag has to cover. */
const MIN_SWIPE_DISTANCE = 0.25;
const ANIMATION_CONFIG = { duration: 200, easing: Easing.out(Easing.cubic) };

type PageProps = PropsWithChildren<{ index: number; position: SharedValue<number>; isCurrent: boolean }>;

function Page({ index, position, isCurrent, children }: PageProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

type WeekPagerProps = {
  monday: IsoDate;
  onChange: (monday: IsoDate) => void;
  renderWeek: (monday: IsoDate) => ReactElement;
};

/**
 * Pages through weeks by swipe. An adjacent week is mounted only while it is in view. Page indexes count swipes, not
 * weeks, so that any other change of `monday` updates the current page instead of mounting a new one.
 */
export function WeekPager({ monday, onChange, renderWeek }: WeekPagerProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [visibleIndexes, setVisibleIndexes] = useState([0]);
  /** The fractional page index at the left edge. */
  const position = useSharedValue(0);

  useAnimatedReaction(
    () => [Math.floor(position.get()), Math.ceil(position.get())],
    (indexes, previousIndexes) => {
      if (previousIndexes && indexes.join() !== previousIndexes.join()) scheduleOnRN(setVisibleIndexes, indexes);
    },
  );

  const getPageMonday = (index: number): IsoDate => addDays(monday, (index - currentIndex) * DAYS_PER_WEEK);

  function selectPage(index: number): void {
    setCurrentIndex(index);
    onChange(getPageMonday(index));
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / width, currentIndex - 1, currentIndex + 1));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const distance = -(translationX + velocityX * PROJECTION_SECONDS) / width;
      const index = currentIndex + (Math.abs(distance) < MIN_SWIPE_DISTANCE ? 0 : Math.sign(distance));
      position.set(withTiming(index, ANIMATION_CONFIG));
      scheduleOnRN(selectPage, index);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.pager}>
        {[...new Set([...visibleIndexes, currentIndex])].map((index) => (
          <Page key={index} index={index} position={position} isCurrent={index === currentIndex}>
            {renderWeek(getPageMonday(index))}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
