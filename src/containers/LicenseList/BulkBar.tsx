import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDeleteLicenses } from '../../hooks/useDeleteLicenses';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCheckedLicenses,
  selectVisibleLicenses,
} from '../../store/selectors/list';
import { checkedIdsChanged } from '../../store/slices/listSlice';
import { updateLicenses } from '../../store/thunks/licenses';
import { useTheme } from '../../styles/ThemeContext';
import { useCategoryChooser } from '../CategoryDialog/useCategoryChooser';
import { useStyles } from './styles';

export function BulkBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlay();
  const runAction = useActionRunner();
  const chooseCategory = useCategoryChooser();
  const deleteLicenses = useDeleteLicenses();
  const visibleLicenses = useAppSelector(selectVisibleLicenses);
  const checkedLicenses = useAppSelector(selectCheckedLicenses);
  const anchor = useRef<View>(null);
  const paddingBottom = Math.max(
    useSafeAreaInsets().bottom,
    useTheme().spacing.lg,
  );
  const count = checkedLicenses.length;
  const isAllChecked = count > 0 && count === visibleLicenses.length;

  const exitBulkMode = () => dispatch(checkedIdsChanged(null));

  function handleSelectAll() {
    dispatch(
      checkedIdsChanged(
        isAllChecked ? [] : visibleLicenses.map(({ id }) => id),
      ),
    );
  }

  function handleCategoryChoice(categoryId: string | null) {
    runAction('assignCategory', async () => {
      const ids = checkedLicenses.map(({ id }) => id);
      await dispatch(updateLicenses(ids, () => ({ categoryId })));
      exitBulkMode();
      showToast({ message: t('list.bulk.assigned', { count }) });
    });
  }

  async function handleDelete() {
    if (await deleteLicenses(checkedLicenses)) {
      exitBulkMode();
    }
  }

  // The search field's keyboard would cover this bar.
  useEffect(() => Keyboard.dismiss(), []);
  useMenuCommand('cancel', exitBulkMode);
  useMenuCommand('delete', handleDelete, count > 0);

  return (
    <TextScaleLimit>
      <View ref={anchor} style={[styles.bulkBar, { paddingBottom }]}>
        <View style={styles.bulkSummary}>
          <AppText variant="rowTitle" style={styles.growing}>
            {t('list.bulk.selectedCount', { count })}
          </AppText>
          <Pill
            label={t(
              isAllChecked ? 'list.bulk.deselectAll' : 'list.bulk.selectAll',
            )}
            onPress={handleSelectAll}
          />
          <Pill
            label={t('common.done')}
            variant="primary"
            onPress={exitBulkMode}
          />
        </View>
        <ButtonRow>
          <Button
            label={t('fields.category')}
            accessibilityLabel={t('list.bulk.assignCategory')}
            icon={faTag}
            variant="secondary"
            isDisabled={count === 0}
            onPress={() =>
              chooseCategory({ anchor, onChoose: handleCategoryChoice })
            }
          />
          <Button
            label={t('common.delete')}
            icon={faTrash}
            variant="destructive"
            isDisabled={count === 0}
            onPress={handleDelete}
          />
        </ButtonRow>
      </View>
    </TextScaleLimit>
  );
}
