import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { ColorDot } from '../../components/ColorDot/ColorDot';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from './styles';

interface SidebarRowProps {
  label: string;
  icon?: IconDefinition;
  dotColor?: string;
  count?: number;
  isSelected: boolean;
  /** Has a lighter highlight, since a filter is selected at the same time. */
  isDestination?: boolean;
  onPress: () => void;
}

export function SidebarRow({
  label,
  icon,
  dotColor,
  count,
  isSelected,
  isDestination = false,
  onPress,
}: SidebarRowProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const isFilled = isSelected && !isDestination;
  const tone = isFilled ? 'onPrimary' : 'primary';
  const countText = count === undefined ? undefined : formatNumber(count);

  return (
    <Touchable
      label={countText ? `${label}, ${countText}` : label}
      aria-selected={isSelected}
      feedback={isSelected ? 'opacity' : 'highlight'}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && (isFilled ? styles.filledRow : styles.tintedRow),
      ]}>
      <View style={styles.glyph}>
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        {dotColor && <ColorDot color={dotColor} size={10} />}
      </View>
      <AppText
        variant="bodyStrong"
        tone={tone}
        numberOfLines={2}
        style={styles.label}>
        {label}
      </AppText>
      {countText && (
        <AppText variant="control" tone={isFilled ? tone : 'secondary'}>
          {countText}
        </AppText>
      )}
    </Touchable>
  );
}
