import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { LicenseIcon } from '../../components/LicenseIcon/LicenseIcon';
import { Pill } from '../../components/Pill/Pill';
import type { License } from '../../domain/license';
import { getLicenseCategory } from '../../domain/listScope';
import { useAssetUri } from '../../hooks/useAssetUri';
import { useAppSelector } from '../../store/hooks';
import { selectCategoriesById } from '../../store/selectors/library';
import { useStyles } from './styles';

const LONG_NAME_LENGTH = 32;

interface LicenseIdentityProps {
  license: License;
  style?: StyleProp<ViewStyle>;
}

export function LicenseIdentity({ license, style }: LicenseIdentityProps) {
  const styles = useStyles();
  const iconUri = useAssetUri(license.iconAssetId);
  const category = useAppSelector(state =>
    getLicenseCategory(license, selectCategoriesById(state)),
  );
  const isNameLong = license.name.length > LONG_NAME_LENGTH;
  const subtitle = [license.vendor, license.version]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={[styles.identity, style]}>
      <LicenseIcon name={license.name} uri={iconUri} size={72} />
      <View style={styles.identityText}>
        <AppText variant={isNameLong ? 'section' : 'heading'} selectable>
          {license.name}
        </AppText>
        {subtitle !== '' && (
          <AppText
            variant="control"
            tone="gradientSecondary"
            maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
        {category && (
          <View style={styles.categoryTag}>
            <Pill
              label={category.name}
              dotColor={category.colorHex}
              variant="onGradient"
              size="small"
              isTruncated
            />
          </View>
        )}
      </View>
    </View>
  );
}
