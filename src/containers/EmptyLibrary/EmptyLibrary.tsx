import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppTileFan } from './AppTileFan';

export function EmptyLibrary() {
  const { t } = useTranslation();
  const { openRoute } = useAppNavigation();
  return (
    <EmptyState
      illustration={<AppTileFan />}
      title={t('list.empty.title')}
      message={t('list.empty.message')}
      actions={
        <>
          <Button
            label={t('list.addLicense')}
            onPress={() => openRoute('Editor')}
          />
          <Button
            label={t('list.empty.import')}
            variant="secondary"
            onPress={() => openRoute('ImportExport')}
          />
        </>
      }
    />
  );
}
