import { faArrowDownShortWide } from '@fortawesome/free-solid-svg-icons/faArrowDownShortWide';
import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import { SORT_ORDERS } from '../../domain/sort';
import { useUpdateSetting } from '../../hooks/useUpdateSetting';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsBulkMode } from '../../store/selectors/list';
import { checkedIdsChanged } from '../../store/slices/listSlice';
import { useIsTextLarge } from '../../styles/layout';
import { useStyles } from './styles';
import { useListTitle } from './useListTitle';

export function ListToolbar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showMenu } = useOverlay();
  const updateSetting = useUpdateSetting();
  const title = useListTitle();
  const sortOrder = useAppSelector(state => state.settings.sortOrder);
  const isCompact = useAppSelector(
    state => state.settings.viewMode === 'compact',
  );
  const isBulkMode = useAppSelector(selectIsBulkMode);
  const isTextLarge = useIsTextLarge();
  const sortAnchor = useRef<View>(null);

  function handleSortPress() {
    showMenu({
      title: t('list.sortBy'),
      anchor: sortAnchor,
      items: SORT_ORDERS.map(order => ({
        label: t(`list.sortOrders.${order}`),
        isSelected: order === sortOrder,
        onPress: () => updateSetting('sortOrder', order),
      })),
    });
  }

  return (
    <View style={styles.toolbar}>
      <AppText
        variant="section"
        numberOfLines={2}
        style={isTextLarge ? styles.fullWidth : styles.toolbarTitle}>
        {title}
      </AppText>
      <View style={styles.toolbarControls}>
        <IconButton
          ref={sortAnchor}
          icon={faArrowDownShortWide}
          label={t('list.sortedBy', {
            order: t(`list.sortOrders.${sortOrder}`),
          })}
          variant="chip"
          size="small"
          onPress={handleSortPress}
        />
        <IconButton
          icon={isCompact ? faList : faBars}
          label={t(isCompact ? 'list.standardView' : 'list.compactView')}
          variant="chip"
          size="small"
          onPress={() =>
            updateSetting('viewMode', isCompact ? 'standard' : 'compact')
          }
        />
        <View style={styles.selectControl}>
          <Pill
            label={t('list.select')}
            isSelected={isBulkMode}
            onPress={() => dispatch(checkedIdsChanged(isBulkMode ? null : []))}
          />
        </View>
      </View>
    </View>
  );
}
