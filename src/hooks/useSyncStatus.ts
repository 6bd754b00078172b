import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectSyncSummary } from '../store/selectors/sync';
import type { StatusTone } from '../styles/colors';
import type { SyncStatus } from '../sync/syncStatus';

const JUST_NOW_MS = 60_000;

const STATUS_ICONS: Record<
  SyncStatus,
  { icon: IconDefinition; tone: StatusTone }
> = {
  starting: { icon: faArrowsRotate, tone: 'neutral' },
  syncing: { icon: faArrowsRotate, tone: 'success' },
  synced: { icon: faCloud, tone: 'success' },
  offline: { icon: faCloudArrowUp, tone: 'neutral' },
  off: { icon: faCloud, tone: 'neutral' },
  full: { icon: faTriangleExclamation, tone: 'danger' },
  retrying: { icon: faClock, tone: 'warning' },
  accountChanged: { icon: faPause, tone: 'warning' },
  zoneDeleted: { icon: faPause, tone: 'warning' },
};

/** Returns `timeMs` once it is a minute old, and null until then. */
function useAgedTime(timeMs: number | null): number | null {
  const { clock } = useServices();
  const [agedTimeMs, setAgedTimeMs] = useState<number | null>(null);
  useEffect(() => {
    if (timeMs === null) {
      return;
    }
    const delayMs = Math.max(0, timeMs + JUST_NOW_MS - clock.getTimeMs());
    return clock.scheduleTimeout(() => setAgedTimeMs(timeMs), delayMs);
  }, [clock, timeMs]);
  return agedTimeMs === timeMs ? timeMs : null;
}

/** Describes the sync status for Settings and the sidebar. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, waitingChangeCount, lastSyncedAt } =
    useAppSelector(selectSyncSummary);
  const agedTimeMs = useAgedTime(lastSyncedAt);

  return {
    status,
    ...STATUS_ICONS[status],
    title: t(`sync.titles.${status}`),
    /** Null within a minute of the last sync. */
    syncTimeText: agedTimeMs === null ? null : formatDateTime(agedTimeMs),
    /** Null unless changes wait for the network. */
    waitingText:
      status === 'offline' && waitingChangeCount > 0
        ? t('sync.waiting', { count: waitingChangeCount })
        : null,
  };
}
