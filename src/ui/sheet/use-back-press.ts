import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Consumes Android's back button while the route is focused. The component that mounted last receives the press. */
export function useBackPress(onBackPress: () => void): void {
  // Subscribing again on each render would move this listener ahead of those that mounted later.
  const handleBackPress = useLatestCallback(onBackPress);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBackPress();
        return true;
      });
      return () => subscription.remove();
    }, [handleBackPress]),
  );
}
