import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText/AppText';
import { LicenseIcon } from '../../components/LicenseIcon/LicenseIcon';
import { Touchable } from '../../components/Touchable/Touchable';
import type { License } from '../../domain/license';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetUri } from '../../hooks/useAssetUri';
import { useAppSelector } from '../../store/hooks';
import { selectRecentLicenses } from '../../store/selectors/library';
import { HorizontalStrip } from './HorizontalStrip';
import { useStyles } from './styles';

const RecentTile = memo(function RecentTile({ license }: { license: License }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRoute } = useAppNavigation();
  const iconUri = useAssetUri(license.iconAssetId);

  function openLicense() {
    Keyboard.dismiss();
    openRoute('Detail', { licenseId: license.id });
  }

  return (
    <Touchable
      label={t('list.recentLicense', { name: license.name })}
      onPress={openLicense}
      style={styles.recentTile}>
      <LicenseIcon name={license.name} uri={iconUri} size={48} />
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.recentName}>
        {license.name}
      </AppText>
    </Touchable>
  );
});

export function RecentStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const licenses = useAppSelector(selectRecentLicenses, shallowEqual);

  if (licenses.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="section" style={styles.recentTitle}>
        {t('list.recent')}
      </AppText>
      <HorizontalStrip>
        {licenses.map(license => (
          <RecentTile key={license.id} license={license} />
        ))}
      </HorizontalStrip>
    </>
  );
}
