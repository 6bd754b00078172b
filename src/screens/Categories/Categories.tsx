import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { SortableList } from '../../components/SortableList/SortableList';
import { CategoryDialog } from '../../containers/CategoryDialog/CategoryDialog';
import type { Category } from '../../domain/category';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors/library';
import { reorderCategories } from '../../store/thunks/categories';
import { useLayout } from '../../styles/layout';
import { CategoryRow } from './CategoryRow';
import { useStyles } from './styles';

export function Categories({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const { showDialog } = useOverlay();
  const categories = useAppSelector(selectCategories);
  const hasSidebar = useLayout() === 'sidebar';
  // Holds a dropped row in its new position until the write has finished.
  const [pendingOrder, setPendingOrder] = useState<Category[] | null>(null);

  const handleAdd = () =>
    showDialog(close => <CategoryDialog onClose={close} />);

  async function handleReorder(orderedCategories: Category[]) {
    setPendingOrder(orderedCategories);
    await runAction('reorderCategories', () =>
      dispatch(reorderCategories(orderedCategories.map(({ id }) => id))),
    );
    setPendingOrder(null);
  }

  useMenuCommand('cancel', navigation.goBack, !hasSidebar);

  const headerProps = {
    title: t('shell.destinations.Categories'),
    onBack: hasSidebar ? undefined : navigation.goBack,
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
