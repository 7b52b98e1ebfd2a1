// The real sheet moves only after native layout events, so the end-to-end tests cover its animation and dragging.
import { useEffect, useImperativeHandle } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

/** `props` are those of the last sheet rendered. With `isStuck`, a sheet neither opens nor closes by itself. */
export const fakeBottomSheet = { props: null, isStuck: false };

export default function BottomSheet({ ref, ...props }) {
  const { animatedIndex, onChange, onClose, backdropComponent: Backdrop, children } = props;
  useImperativeHandle(ref, () => ({
    forceClose: () => fakeBottomSheet.isStuck || setTimeout(onClose),
    snapToIndex: (index) => animatedIndex.set(index),
  }));
  useEffect(() => {
    fakeBottomSheet.props = props;
  });
  useEffect(() => {
    if (fakeBottomSheet.isStuck) return;
    animatedIndex.set(0);
    onChange(0);
  }, [animatedIndex, onChange]);
  return (
    <>
      <Backdrop />
      {children}
    </>
  );
}
