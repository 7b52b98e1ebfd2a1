import { useAppNavigation } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';

/** Returns a function that leaves for home after a restore, and shows `message` only once the data has been stored. */
export function useFinishRestore(): (message: string) => Promise<void> {
  const navigation = useAppNavigation();
  const { state, loadState, finishRecovery } = useAppStore();
  const showToast = useShowToast();

  return async (message) => {
    navigation.popToTop();
    await loadState();
    if (state.getState().hasUnsavedData) return;
    finishRecovery();
    showToast({ message });
  };
}
