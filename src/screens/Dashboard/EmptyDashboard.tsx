import { faChartPie } from '@fortawesome/free-solid-svg-icons/faChartPie';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface EmptyDashboardProps {
  onBack?: () => void;
}

export function EmptyDashboard({ onBack }: EmptyDashboardProps) {
  const { t } = useTranslation();
  const { pushRoute } = useAppNavigation();
  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('dashboard.title')} isWide onBack={onBack} />
      }>
      <EmptyState
        icon={faChartPie}
        title={t('dashboard.empty.title')}
        message={t('dashboard.empty.message')}
        actions={
          <>
            <Button
              label={t('dashboard.empty.add')}
              onPress={() => pushRoute('Editor')}
            />
            <Button
              label={t('dashboard.empty.import')}
              variant="secondary"
              onPress={() => pushRoute('ImportExport')}
            />
          </>
        }
      />
    </ScrollScreen>
  );
}
