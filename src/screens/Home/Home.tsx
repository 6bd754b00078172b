import { useTranslation } from 'react-i18next';
import { AppMark } from '../../components/AppMark/AppMark';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { EmptyLibrary } from '../../containers/EmptyLibrary/EmptyLibrary';
import { LicenseList } from '../../containers/LicenseList/LicenseList';
import { useAppSelector } from '../../store/hooks';
import { selectIsLibraryEmpty } from '../../store/selectors/library';
import { useLayout } from '../../styles/layout';

/** The list on a phone. Beside the list, the pane with nothing selected. */
export function Home() {
  const { t } = useTranslation();
  const isLibraryEmpty = useAppSelector(selectIsLibraryEmpty);

  if (useLayout() === 'phone') {
    return <LicenseList />;
  }
  return (
    <ScrollScreen>
      {isLibraryEmpty ? (
        <EmptyLibrary />
      ) : (
        <EmptyState
          illustration={<AppMark />}
          title={t('list.nothingSelected.title')}
          message={t('list.nothingSelected.message')}
        />
      )}
    </ScrollScreen>
  );
}
