import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardDialog } from '@/ui/DiscardDialog';

/** Asks before the route is removed while `hasUnsavedChanges` is true. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return <DiscardDialog onDiscard={() => navigation.dispatch(blockedAction)} onCancel={() => setBlockedAction(null)} />;
}
