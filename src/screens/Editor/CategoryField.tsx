import { faSort } from '@fortawesome/free-solid-svg-icons/faSort';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { ColorDot } from '../../components/ColorDot/ColorDot';
import { FieldButton } from '../../components/FieldFrame/FieldButton';
import { FieldFrame } from '../../components/FieldFrame/FieldFrame';
import { useCategoryChooser } from '../../containers/CategoryDialog/useCategoryChooser';
import type { LicenseForm } from '../../domain/licenseForm';
import { useAppSelector } from '../../store/hooks';
import { selectCategoriesById } from '../../store/selectors/library';

export function CategoryField() {
  const { t } = useTranslation();
  const chooseCategory = useCategoryChooser();
  const anchor = useRef<View>(null);
  const { field } = useController<LicenseForm, 'categoryId'>({
    name: 'categoryId',
  });
  const category = useAppSelector(state =>
    field.value ? selectCategoriesById(state).get(field.value) : undefined,
  );

  return (
    <FieldFrame label={t('fields.category')}>
      <FieldButton
        ref={anchor}
        label={t('fields.category')}
        valueText={category?.name}
        placeholder={t('fields.uncategorized')}
        icon={faSort}
        leading={category && <ColorDot color={category.colorHex} />}
        onPress={() =>
          chooseCategory({
            selectedId: category?.id ?? null,
            anchor,
            onChoose: field.onChange,
          })
        }
      />
    </FieldFrame>
  );
}
