import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardDialog } from './DiscardDialog';

type DiscardGuardProps = {
  hasUnsavedChanges: boolean;
  /** Replaces the default `DiscardDialog`. */
  renderDialog?: (handlers: { onDiscard: () => void; onCancel: () => void }) => ReactElement;
};

/** Asks before a button, a swipe or Android's back button removes a screen that has unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges, renderDialog }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  const handlers = { onDiscard: () => navigation.dispatch(blockedAction), onCancel: () => setBlockedAction(null) };
  return renderDialog ? renderDialog(handlers) : <DiscardDialog {...handlers} />;
}
