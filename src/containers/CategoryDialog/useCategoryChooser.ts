import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors/library';
import { useTheme } from '../../styles/ThemeContext';
import { useCategoryDialog } from './useCategoryDialog';

interface CategoryChoice {
  /** Null is Uncategorized. Undefined marks no item. */
  selectedId?: string | null;
  anchor?: RefObject<View | null>;
  onChoose: (categoryId: string | null) => void;
}

/** Returns a function that opens a menu to pick or create a category. */
export function useCategoryChooser() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showMenu } = useOverlay();
  const showCategoryDialog = useCategoryDialog();
  const categories = useAppSelector(selectCategories);

  return ({ selectedId, anchor, onChoose }: CategoryChoice) => {
    const choices = [
      {
        id: null,
        name: t('fields.uncategorized'),
        colorHex: colors.inputBorder,
      },
      ...categories,
    ];
    showMenu({
      title: t('fields.category'),
      anchor,
      items: [
        ...choices.map(({ id, name, colorHex }) => ({
          label: name,
          color: colorHex,
          isSelected: id === selectedId,
          onPress: () => onChoose(id),
        })),
        {
          label: t('categories.newMenuItem'),
          icon: faPlus,
          onPress: () =>
            showCategoryDialog({ onCreate: ({ id }) => onChoose(id) }),
        },
      ],
    });
  };
}
