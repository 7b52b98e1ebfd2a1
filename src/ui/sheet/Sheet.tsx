import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { DiscardDialog } from '@/ui/DiscardDialog';
import { useOverlay } from '@/ui/screen/OverlayHost';
import { MAX_CONTENT_WIDTH } from '@/ui/theme/tokens';
import { ToastHost } from '@/ui/toast/ToastHost';

import { BackdropPressContext, SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useBackPress } from './use-back-press';
import { useTimeout } from './use-timeout';

const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };
const TOP_GAP = 12;
/**
 * When the keyboard or the content changes during a slide out, the library jumps to the end and calls no `onClose`,
 * which would leave an invisible overlay. It is also reported to stay off screen when it mounts on a busy thread
 * (gorhom/react-native-bottom-sheet#2721). Each slide is therefore checked after this time.
 */
const SLIDE_TIMEOUT_MS = 1000;
const CLOSED_INDEX = -1;

/** `close` slides the sheet out without confirmation, then calls `onClose`. */
export type SheetRef = { close: () => void };

type SheetProps = SheetContentProps & {
  ref?: Ref<SheetRef>;
  /** Called once after the sheet has slid out. The parent then unmounts it. */
  onClose: () => void;
  /** When true, a drag, a backdrop tap or Android's back button asks before closing. */
  hasUnsavedChanges?: boolean;
};

/** A drag-to-dismiss sheet that is open while it is mounted. It fills its parent, so render it last in the route. */
export function Sheet({
  ref,
  onClose,
  hasUnsavedChanges = false,
  title,
  header,
  action,
  footer,
  children,
}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const { isCovered } = useOverlay();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const contentRef = useRef<View>(null);
  const phaseRef = useRef<'open' | 'closing' | 'closed'>('open');
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const startSlideTimeout = useTimeout(SLIDE_TIMEOUT_MS);

  function finishClosing(): void {
    if (phaseRef.current === 'closed') return;
    phaseRef.current = 'closed';
    onClose();
  }

  function close(): void {
    if (phaseRef.current === 'open') phaseRef.current = 'closing';
    setIsDiscardDialogOpen(false);
    Keyboard.dismiss();
    bottomSheetRef.current?.forceClose();
    startSlideTimeout(finishClosing);
  }

  function requestClose(): void {
    if (!hasUnsavedChanges || phaseRef.current !== 'open') return close();
    Keyboard.dismiss();
    setIsDiscardDialogOpen(true);
  }

  // A screen reader stays on the control that opened the sheet, unless a field has taken the focus.
  const focusContent = useLatestCallback(() => {
    if (phaseRef.current !== 'open' || !contentRef.current || TextInput.State.currentlyFocusedInput()) return;
    AccessibilityInfo.sendAccessibilityEvent(contentRef.current, 'focus');
  });

  // The library rebuilds its worklets and gesture handlers whenever the identity of a callback changes.
  const handleSlideOut = useLatestCallback(() => {
    if (phaseRef.current === 'open' && hasUnsavedChanges) {
      // The library ignores a snap request until it has reset its animation state, which follows this callback.
      requestAnimationFrame(() => bottomSheetRef.current?.snapToIndex(0));
      requestClose();
    } else {
      finishClosing();
    }
  });

  const handleSlideStart = useLatestCallback((_fromIndex: number, toIndex: number) => {
    if (toIndex !== CLOSED_INDEX || phaseRef.current !== 'open') return;
    startSlideTimeout(() => animatedIndex.get() === CLOSED_INDEX && handleSlideOut());
  });

  useEffect(() => {
    startSlideTimeout(() => {
      if (phaseRef.current === 'open' && animatedIndex.get() === CLOSED_INDEX) bottomSheetRef.current?.snapToIndex(0);
    });
  }, [animatedIndex, startSlideTimeout]);

  useImperativeHandle(ref, () => ({ close }));
  useBackPress(requestClose);
  // An incoming link can remove the route while the sheet is open.
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (phaseRef.current === 'open') requestClose();
    else navigation.dispatch(data.action);
  });

  return (
    <View
      aria-hidden={isCovered}
      accessibilityViewIsModal={!isCovered}
      onAccessibilityEscape={requestClose}
      style={styles.overlay}
    >
      <BackdropPressContext value={requestClose}>
        <BottomSheet
          ref={bottomSheetRef}
          // An accessible container would hide its fields from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION_CONFIG}
          topInset={top}
          // The gap also keeps the position above 0, a target that the library ignores after a rotation.
          maxDynamicContentSize={height - top - TOP_GAP}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          animatedIndex={animatedIndex}
          onAnimate={handleSlideStart}
          onChange={focusContent}
          onClose={handleSlideOut}
          style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        >
          <SheetContent ref={contentRef} title={title} header={header} action={action} footer={footer}>
            {children}
          </SheetContent>
        </BottomSheet>
      </BackdropPressContext>
      <ToastHost edge="top" />
      {isDiscardDialogOpen && <DiscardDialog onDiscard={close} onCancel={() => setIsDiscardDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
