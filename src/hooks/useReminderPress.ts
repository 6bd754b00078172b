import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../components/Overlay/OverlayContext';
import { useServices } from '../services/ServicesContext';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectLicense } from '../store/selectors/library';
import { selectIsLocked } from '../store/selectors/lock';
import { useAppNavigation } from './useAppNavigation';

/** The navigator rejects actions until its own mount effects have run. */
function useIsNavigatorReady(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const [isReady, setIsReady] = useState(() => container?.isReady() ?? false);
  useEffect(
    () => container?.addListener('ready', () => setIsReady(true)),
    [container],
  );
  return isReady;
}

/** Opens the license of a pressed reminder, or the list if it has several. */
export function useReminderPress(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { showToast } = useOverlay();
  const { openList, openRoute } = useAppNavigation();
  const store = useAppStore();
  const isLocked = useAppSelector(selectIsLocked);
  const canNavigate = useIsNavigatorReady() && !isLocked;

  useEffect(() => {
    // The service holds a press back until there is a subscriber.
    if (!canNavigate) {
      return undefined;
    }
    return reminders.subscribeToPress(pressedIds => {
      const licenseIds = pressedIds.filter(id =>
        selectLicense(store.getState(), id),
      );
      const [licenseId] = licenseIds;
      if (licenseId === undefined) {
        showToast({
          message: t('reminders.licensesDeleted', { count: pressedIds.length }),
          tone: 'info',
        });
      } else if (licenseIds.length === 1) {
        openRoute('Detail', { licenseId });
      } else {
        openList({ kind: 'reminder', licenseIds });
      }
    });
  }, [canNavigate, openList, openRoute, reminders, showToast, store, t]);
}
