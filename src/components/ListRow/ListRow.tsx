import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface ListRowProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it may hold controls of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Sets the title in semibold, for a row that names an item. */
  isEmphasized?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value, joined by commas. */
  accessibilityLabel?: string;
  ref?: Ref<View>;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = false,
  isEmphasized = false,
  isDestructive = false,
  isDisabled,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ref,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText
          numberOfLines={titleLineCount}
          variant={isEmphasized ? 'rowTitle' : 'input'}
          tone={isDestructive ? 'danger' : 'primary'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {value && isTextLarge ? (
          <AppText tone="secondary">{value}</AppText>
        ) : null}
      </View>
      {value && !isTextLarge ? (
        <AppText tone="secondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon icon={faChevronRight} size={12} tone="secondary" />}
    </>
  );

  return (
    <View ref={ref} style={styles.row}>
      {onPress ? (
        <Touchable
          label={accessibilityLabel}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
