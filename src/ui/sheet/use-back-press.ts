import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's back button while the route is focused. The component that mounted last receives the press. */
export function useBackPress(onBackPress: () => void): void {
  // Subscribing again on each render would move this listener ahead of those that mounted later.
  const handlerRef = useRef(onBackPress);
  useEffect(() => {
    handlerRef.current = onBackPress;
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handlerRef.current();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );
}
