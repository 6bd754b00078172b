import { useTranslation } from 'react-i18next';
import { OUTLOOK_DAYS } from '../../domain/status';
import { useAppSelector } from '../../store/hooks';
import { selectCategoriesById } from '../../store/selectors/library';
import {
  selectQuery,
  selectScope,
  selectVisibleLicenses,
} from '../../store/selectors/list';

/** Names what the list shows. */
export function useListTitle(): string {
  const { t } = useTranslation();
  const scope = useAppSelector(selectScope);
  const categoriesById = useAppSelector(selectCategoriesById);
  const resultCount = useAppSelector(state =>
    selectQuery(state).trim() ? selectVisibleLicenses(state).length : null,
  );

  if (scope.kind === 'category') {
    return (
      categoriesById.get(scope.categoryId ?? '')?.name ??
      t('fields.uncategorized')
    );
  }
  return scope.kind === 'all' && resultCount !== null
    ? t('list.resultCount', { count: resultCount })
    : t(`list.scopes.${scope.kind}`, { days: OUTLOOK_DAYS });
}
