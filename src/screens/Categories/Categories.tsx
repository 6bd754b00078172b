import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Pill } from '../../components/Pill/Pill';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { SortableList } from '../../components/SortableList/SortableList';
import { useCategoryDialog } from '../../containers/CategoryDialog/useCategoryDialog';
import type { Category } from '../../domain/category';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDestinationBack } from '../../hooks/useDestinationBack';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors/library';
import { reorderCategories } from '../../store/thunks/categories';
import { CategoryRow } from './CategoryRow';
import { useStyles } from './styles';

export function Categories() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const showCategoryDialog = useCategoryDialog();
  const categories = useAppSelector(selectCategories);
  const handleBack = useDestinationBack();
  // Holds a dropped row in its new position until the write has finished.
  const [pendingOrder, setPendingOrder] = useState<Category[] | null>(null);

  const handleAdd = () => showCategoryDialog();

  async function handleReorder(orderedCategories: Category[]) {
    setPendingOrder(orderedCategories);
    await runAction('reorderCategories', () =>
      dispatch(reorderCategories(orderedCategories.map(({ id }) => id))),
    );
    setPendingOrder(null);
  }

  const headerProps = {
    title: t('shell.destinations.Categories'),
    onBack: handleBack,
  };

  if (categories.length === 0) {
    return (
      <ScrollScreen header={<ScreenHeader {...headerProps} />}>
        <EmptyState
          icon={faTags}
          title={t('categories.empty.title')}
          message={t('categories.empty.message')}
          actions={<Button label={t('categories.add')} onPress={handleAdd} />}
        />
      </ScrollScreen>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        {...headerProps}
        actions={
          <Pill
            label={t('common.add')}
            accessibilityLabel={t('categories.add')}
            icon={faPlus}
            variant="primary"
            onPress={handleAdd}
          />
        }
      />
      <SortableList
        items={pendingOrder ?? categories}
        contentStyle={styles.list}
        getKey={category => category.id}
        getLabel={category => category.name}
        renderItem={(category, dragHandle) => (
          <CategoryRow category={category} dragHandle={dragHandle} />
        )}
        footer={
          <AppText variant="caption" tone="secondary" style={styles.hint}>
            {t('categories.hint')}
          </AppText>
        }
        onReorder={handleReorder}
      />
    </View>
  );
}
