import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListScreen } from '../../components/ListScreen/ListScreen';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { HistoryPlaceholder } from '../../containers/HistoryPlaceholder/HistoryPlaceholder';
import { REVISION_RETENTION_DAYS } from '../../domain/limits';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useHistoryQuery } from '../../hooks/useHistoryQuery';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { useThrottle } from '../../hooks/useThrottle';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLicense } from '../../store/selectors/library';
import {
  loadRevisions,
  restoreRevision,
  reviewConflicts,
} from '../../store/thunks/history';
import { HistoryIntroduction } from './HistoryIntroduction';
import { RevisionCard } from './RevisionCard';

export function VersionHistory({
  navigation,
  route,
}: ScreenProps<'VersionHistory'>) {
  const { licenseId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  // Another version takes the pressed card's position.
  const runThrottled = useThrottle();
  const { showToast } = useOverlay();
  const current = useAppSelector(state => selectLicense(state, licenseId));
  const query = useHistoryQuery(
    useMemo(() => loadRevisions(licenseId), [licenseId]),
  );
  const revisions = query.items ?? [];
  const [firstRevision] = revisions;
  const count = REVISION_RETENTION_DAYS;
  const header = (
    <ScreenHeader
      title={t('detail.versionHistory')}
      onBack={navigation.goBack}
    />
  );

  useMenuCommand('cancel', navigation.goBack);

  function handleRestore(revisionId: number) {
    runAction('restoreRevision', async () => {
      await dispatch(restoreRevision(revisionId));
      showToast({ message: t('history.versionRestored') });
    });
  }

  function handleKeepCurrent(revisionId: number) {
    runAction('reviewConflicts', async () => {
      await dispatch(reviewConflicts([revisionId]));
      showToast({ message: t('history.conflict.kept', { count }) });
    });
  }

  if (!firstRevision) {
    return (
      <HistoryPlaceholder header={header} query={query}>
        <EmptyState
          icon={faClockRotateLeft}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage', { count })}
        />
      </HistoryPlaceholder>
    );
  }

  return (
    <ListScreen
      header={header}
      introduction={
        <HistoryIntroduction
          license={current ?? firstRevision.license}
          isDeleted={!current}
        />
      }
      items={revisions}
      getKey={revision => String(revision.id)}
      renderItem={revision => (
        <RevisionCard
          revision={revision}
          current={current}
          onRestore={() => runThrottled(() => handleRestore(revision.id))}
          onKeepCurrent={() =>
            runThrottled(() => handleKeepCurrent(revision.id))
          }
        />
      )}
    />
  );
}
