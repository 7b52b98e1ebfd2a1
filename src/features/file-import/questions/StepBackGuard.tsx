import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from '@/ui/DiscardDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type StepBackGuardProps = { onBack?: () => void; hasUnsavedChanges?: boolean };

/** Makes the Back button, a swipe and Android's back button call `onBack` instead of leaving the screen. */
export function StepBackGuard({ onBack, hasUnsavedChanges = false }: StepBackGuardProps): ReactElement | null {
  const navigation = useNavigation();
  // Saving the preview also removes this screen, which is then below it.
  const isFocused = useIsFocused();
  const [blockedExit, setBlockedExit] = useState<{ leaveStep: () => void } | null>(null);

  usePreventRemove(isFocused && (hasUnsavedChanges || onBack !== undefined), ({ data: { action } }) => {
    const leaveStep = onBack && BACK_ACTION_TYPES.includes(action.type) ? onBack : () => navigation.dispatch(action);
    if (hasUnsavedChanges) setBlockedExit({ leaveStep });
    else leaveStep();
  });

  return blockedExit && <DiscardDialog onDiscard={blockedExit.leaveStep} onCancel={() => setBlockedExit(null)} />;
}
