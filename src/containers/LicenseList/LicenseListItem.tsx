import { faClone } from '@fortawesome/free-regular-svg-icons/faClone';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { deadlineTones } from '../../components/Badge/deadlineTones';
import { IconButton } from '../../components/IconButton/IconButton';
import { LicenseRow } from '../../components/LicenseRow/LicenseRow';
import type { License } from '../../domain/license';
import { getLicenseCategory } from '../../domain/listScope';
import { getExpiryState } from '../../domain/status';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetUri } from '../../hooks/useAssetUri';
import { useCopyKey } from '../../hooks/useCopyKey';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategoriesById } from '../../store/selectors/library';
import {
  selectCheckedIdSet,
  selectIsBulkMode,
} from '../../store/selectors/list';
import { selectStatusThresholds } from '../../store/selectors/session';
import { licenseToggled } from '../../store/slices/listSlice';
import { useStyles } from './styles';
import { useDateHint } from './useDateHint';

interface LicenseListItemProps {
  license: License;
  /** On a phone, the rows together form one card. */
  isInCard: boolean;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
}

export const LicenseListItem = memo(function LicenseListItem({
  license,
  isInCard,
  isFirst,
  isLast,
  isSelected,
}: LicenseListItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { openRoute } = useAppNavigation();
  const copyKey = useCopyKey();
  const iconUri = useAssetUri(license.iconAssetId);
  const dateHint = useDateHint(license);
  const category = useAppSelector(state =>
    getLicenseCategory(license, selectCategoriesById(state)),
  );
  const expiryState = useAppSelector(state =>
    getExpiryState(license, selectStatusThresholds(state)),
  );
  const isCompact = useAppSelector(
    state => state.settings.viewMode === 'compact',
  );
  const isChecked = useAppSelector(state =>
    selectIsBulkMode(state)
      ? selectCheckedIdSet(state).has(license.id)
      : undefined,
  );
  const copyAnchor = useRef<View>(null);

  function toggleLicense() {
    Keyboard.dismiss();
    dispatch(licenseToggled(license.id));
  }

  function openLicense() {
    Keyboard.dismiss();
    openRoute('Detail', { licenseId: license.id });
  }

  return (
    <View
      style={
        isInCard
          ? [
              styles.cardItem,
              isFirst && styles.firstCardItem,
              isLast && styles.lastCardItem,
            ]
          : styles.columnItem
      }>
      <LicenseRow
        name={license.name}
        version={license.version}
        subtitle={[
          category?.name ?? license.vendor ?? t('fields.uncategorized'),
          dateHint,
        ]
          .filter(Boolean)
          .join(' · ')}
        iconUri={iconUri}
        categoryColor={category?.colorHex}
        badge={{
          label: t(`list.states.${expiryState}`),
          tone: deadlineTones[expiryState],
        }}
        isCompact={isCompact}
        isSelected={isSelected}
        isChecked={isChecked}
        trailing={
          license.keys.length > 0 && (
            <IconButton
              ref={copyAnchor}
              icon={faClone}
              label={t('list.copyKey', { name: license.name })}
              variant="chip"
              size="small"
              onPress={() => copyKey(license, copyAnchor)}
            />
          )
        }
        onPress={isChecked === undefined ? openLicense : toggleLicense}
        onLongPress={toggleLicense}
      />
      {!isLast && !isSelected && <View style={styles.itemSeparator} />}
    </View>
  );
});
