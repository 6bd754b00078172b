import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLibraryEmpty } from '../../store/selectors/library';
import { selectQuery, selectScope } from '../../store/selectors/list';
import { queryChanged, scopeChanged } from '../../store/slices/listSlice';
import { useLayout } from '../../styles/layout';
import { EmptyLibrary } from '../EmptyLibrary/EmptyLibrary';
import { useStyles } from './styles';

function NoResults() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectQuery).trim();
  const isFiltered = useAppSelector(selectScope).kind !== 'all';
  const action = isFiltered
    ? {
        label: t(query ? 'list.noResults.searchAll' : 'list.noResults.showAll'),
        onPress: () => dispatch(scopeChanged({ kind: 'all' })),
      }
    : {
        label: t('common.clearSearch'),
        onPress: () => dispatch(queryChanged('')),
      };

  return (
    <EmptyState
      icon={query ? faMagnifyingGlass : faLayerGroup}
      title={t(query ? 'list.noResults.title' : 'list.noResults.filterTitle')}
      message={
        query
          ? t('list.noResults.message', { query })
          : t('list.noResults.filterMessage')
      }
      actions={<Button variant="secondary" {...action} />}
    />
  );
}

/** Stands in for the rows when there are none. */
export function ListPlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useLayout() === 'phone';
  const isLibraryEmpty = useAppSelector(selectIsLibraryEmpty);

  return (
    <View style={[styles.placeholder, isLibraryEmpty && styles.emptyLibrary]}>
      {!isLibraryEmpty && <NoResults />}
      {isLibraryEmpty && isPhone && <EmptyLibrary />}
      {isLibraryEmpty && !isPhone && (
        <AppText tone="secondary" style={styles.centeredText}>
          {t('list.empty.column')}
        </AppText>
      )}
    </View>
  );
}
