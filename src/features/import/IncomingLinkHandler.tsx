import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { classifyIncomingLink } from '@/domain/formats/link/incoming-link';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { useAppNavigation } from '@/navigation/routes';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';

/** Opens incoming URLs and the timetable of a tapped reminder. It must be mounted inside the Home route. */
export function IncomingLinkHandler(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deepLinkListener, scheduler } = useAdapters();
  const { applyEdit } = useAppStore();
  const showToast = useShowToast();
  const showLinkError = useLatestCallback(() => showToast({ message: t('errors.launchLink') }));

  useEffect(() => {
    // An open form saves into the active timetable, so a tapped timetable becomes active only once Home has focus.
    let pendingTimetableId: string | null = null;

    function activatePendingTimetable(): void {
      applyEdit((data) => {
        const timetable = data.timetables.find(({ id }) => encodeURIComponent(id) === pendingTimetableId);
        if (!timetable || timetable.id === data.settings.activeTimetableId) return data;
        return updateSettings(data, { activeTimetableId: timetable.id });
      });
      pendingTimetableId = null;
    }

    function openPreview(url: string): void {
      const topRoute = navigation.getState().routes.at(-1);
      const isOpen = topRoute?.params && 'text' in topRoute.params && topRoute.params.text === url;
      if (!isOpen) navigation.push('LinkImport', { text: url });
    }

    function openTimetable(encodedId: string | null): void {
      pendingTimetableId = encodedId;
      if (navigation.isFocused()) activatePendingTimetable();
      // A form with unsaved changes intercepts this and asks first.
      else navigation.popToTop();
    }

    function openLink(url: string): void {
      const link = classifyIncomingLink(url);
      if (link.kind === 'import') openPreview(url);
      else openTimetable(link.timetableId);
    }

    const unsubscribeFromFocus = navigation.addListener('focus', activatePendingTimetable);
    const unsubscribeFromLinks = deepLinkListener.subscribeToLinks(openLink, showLinkError);
    const unsubscribeFromTaps = scheduler.subscribeToTaps((id) => openTimetable(encodeURIComponent(id)));
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [navigation, deepLinkListener, scheduler, applyEdit, showLinkError]);

  return null;
}
