import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { ColorDot } from '../../components/ColorDot/ColorDot';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { useCategoryDialog } from '../../containers/CategoryDialog/useCategoryDialog';
import type { Category } from '../../domain/category';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategoryCounts } from '../../store/selectors/list';
import { deleteCategory } from '../../store/thunks/categories';
import { useStyles } from './styles';

interface CategoryRowProps {
  category: Category;
  dragHandle: ReactNode;
}

export function CategoryRow({ category, dragHandle }: CategoryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const { requestConfirmation } = useOverlay();
  const showCategoryDialog = useCategoryDialog();
  const { id, name, colorHex } = category;
  const count = useAppSelector(
    state => selectCategoryCounts(state).get(id) ?? 0,
  );

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('categories.delete.title', { name }),
      message:
        count === 0
          ? t('categories.delete.unused')
          : t('categories.delete.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction('deleteCategory', () => dispatch(deleteCategory(id)));
    }
  }

  return (
    <Card hasSeparators style={styles.row}>
      <ListRow
        title={name}
        titleLineCount={3}
        subtitle={t('list.licenseCount', { count })}
        isEmphasized
        leading={<ColorDot color={colorHex} size={22} />}
        trailing={
          <>
            <IconButton
              icon={faTrashCan}
              label={t('categories.delete.label', { name })}
              tone="secondary"
              onPress={handleDelete}
            />
            {dragHandle}
          </>
        }
        onPress={() => showCategoryDialog({ category })}
      />
    </Card>
  );
}
