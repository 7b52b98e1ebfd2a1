// The real sheet moves only after native layout events, so the end-to-end tests cover its animation and dragging.
import { useEffect, useImperativeHandle } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export default function BottomSheet({ ref, onChange, onClose, backdropComponent: Backdrop, children }) {
  useImperativeHandle(ref, () => ({ forceClose: () => setTimeout(onClose) }));
  useEffect(() => onChange(0), [onChange]);
  return (
    <>
      <Backdrop />
      {children}
    </>
  );
}
