import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { SearchField } from '../../components/SearchField/SearchField';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQuery } from '../../store/selectors/list';
import { queryChanged } from '../../store/slices/listSlice';

interface ListSearchFieldProps {
  variant: 'surface' | 'chip';
}

export function ListSearchField({ variant }: ListSearchFieldProps) {
  const { t } = useTranslation();
  const { VerbatimTextScope } = useServices().views;
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectQuery);
  const inputRef = useRef<TextInput>(null);

  useMenuCommand('search', () => inputRef.current?.focus());
  useMenuCommand('cancel', () => dispatch(queryChanged('')), query !== '');

  return (
    // A query can be part of a key, with its dashes and quotes.
    <VerbatimTextScope>
      <SearchField
        ref={inputRef}
        label={t('list.search')}
        value={query}
        variant={variant}
        onChangeText={text => dispatch(queryChanged(text))}
      />
    </VerbatimTextScope>
  );
}
