import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircle } from '@fortawesome/free-regular-svg-icons/faCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '../../styles/colors';
import { useIsTextLarge } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { Badge } from '../Badge/Badge';
import { ColorDot } from '../ColorDot/ColorDot';
import { Icon } from '../Icon/Icon';
import { LicenseIcon } from '../LicenseIcon/LicenseIcon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface LicenseRowProps {
  name: string;
  version: string | null;
  subtitle: string;
  iconUri: string | undefined;
  categoryColor: string | undefined;
  badge: { label: string; tone: StatusTone };
  isCompact: boolean;
  isSelected: boolean;
  /** Undefined outside bulk mode. */
  isChecked: boolean | undefined;
  trailing: ReactNode;
  onPress: () => void;
  onLongPress: () => void;
}

export function LicenseRow({
  name,
  version,
  subtitle,
  iconUri,
  categoryColor,
  badge,
  isCompact,
  isSelected,
  isChecked,
  trailing,
  onPress,
  onLongPress,
}: LicenseRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isBulkMode = isChecked !== undefined;
  const colorDot = categoryColor && <ColorDot color={categoryColor} />;

  return (
    <View style={[styles.row, (isChecked ?? isSelected) && styles.selected]}>
      <Touchable
        role={isBulkMode ? 'checkbox' : 'button'}
        label={[name, version, subtitle, badge.label]
          .filter(Boolean)
          .join(', ')}
        aria-checked={isChecked}
        aria-selected={isBulkMode ? undefined : isSelected}
        feedback="highlight"
        onPress={onPress}
        onLongPress={onLongPress}
        style={[
          styles.content,
          isCompact && styles.compactContent,
          isTextLarge && styles.largeTextContent,
          isBulkMode && styles.bulkContent,
        ]}>
        {isBulkMode && (
          <Icon
            icon={isChecked ? faCircleCheck : faCircle}
            size={20}
            tone={isChecked ? 'primary' : 'secondary'}
          />
        )}
        <LicenseIcon name={name} uri={iconUri} size={isCompact ? 26 : 42} />
        <View style={styles.titles}>
          <View style={styles.line}>
            {isCompact && colorDot}
            <AppText
              variant="rowTitle"
              numberOfLines={isTextLarge ? 2 : 1}
              style={styles.shrinking}>
              {name}
              {version && (
                <AppText
                  variant="caption"
                  tone="secondary">{`  ${version}`}</AppText>
              )}
            </AppText>
          </View>
          {!isCompact && (
            <View style={styles.line}>
              {colorDot}
              <AppText
                variant="caption"
                tone="secondary"
                numberOfLines={1}
                style={styles.shrinking}>
                {subtitle}
              </AppText>
            </View>
          )}
          {isTextLarge && <Badge {...badge} style={styles.stackedBadge} />}
        </View>
        {!isTextLarge && <Badge {...badge} style={styles.badge} />}
      </Touchable>
      {!isBulkMode && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
