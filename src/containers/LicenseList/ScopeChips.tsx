import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill/Pill';
import { STATUS_SCOPE_KINDS, type ListScope } from '../../domain/listScope';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors/library';
import {
  selectQuery,
  selectScope,
  selectStatusCounts,
} from '../../store/selectors/list';
import { scopeChanged } from '../../store/slices/listSlice';
import { statusScopeIcons } from '../navigationIcons';
import { HorizontalStrip } from './HorizontalStrip';
import { useStyles } from './styles';

export function ScopeChips() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const currentScope = useAppSelector(selectScope);
  const categories = useAppSelector(selectCategories);
  const statusCounts = useAppSelector(selectStatusCounts);
  const isSearching = useAppSelector(state => selectQuery(state) !== '');
  // A search needs the height for its results, above the keyboard.
  const statusKinds = STATUS_SCOPE_KINDS.filter(
    kind =>
      (statusCounts[kind] > 0 && !isSearching) || kind === currentScope.kind,
  );

  /** Pressing the selected chip again clears the filter. */
  function getChipProps(scope: ListScope) {
    const isSelected = isEqual(scope, currentScope);
    return {
      isSelected,
      onPress: () =>
        dispatch(scopeChanged(isSelected ? { kind: 'all' } : scope)),
    };
  }

  return (
    <>
      <HorizontalStrip>
        <Pill label={t('list.allChip')} {...getChipProps({ kind: 'all' })} />
        {categories.map(({ id, name, colorHex }) => (
          <View key={id} style={styles.categoryChip}>
            <Pill
              isTruncated
              label={name}
              dotColor={colorHex}
              {...getChipProps({ kind: 'category', categoryId: id })}
            />
          </View>
        ))}
        <Pill
          label={t('fields.uncategorized')}
          {...getChipProps({ kind: 'category', categoryId: null })}
        />
      </HorizontalStrip>
      {statusKinds.length > 0 && (
        <HorizontalStrip>
          {statusKinds.map(kind => (
            <Pill
              key={kind}
              label={`${t(`list.scopes.${kind}`)} · ${formatNumber(statusCounts[kind])}`}
              icon={statusScopeIcons[kind]}
              {...getChipProps({ kind })}
            />
          ))}
        </HorizontalStrip>
      )}
    </>
  );
}
