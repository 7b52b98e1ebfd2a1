import { useAppNavigation } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { waitUntilStored } from '@/store/wait-until-stored';
import { useShowToast } from '@/ui/toast/ToastProvider';

/** Returns a function that leaves for home after a restore, and shows `message` only once the data has been stored. */
export function useFinishRestore(): (message: string) => Promise<void> {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const showToast = useShowToast();

  return async (message) => {
    navigation.popToTop();
    if (!(await waitUntilStored(store))) return;
    store.finishRecovery();
    showToast({ message });
  };
}
