import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Touchable } from '../../components/Touchable/Touchable';
import { useIsTextLarge } from '../../styles/layout';
import { useStyles } from './styles';

interface AmountRowProps {
  name: string;
  caption: string;
  amount?: string;
  leading?: ReactNode;
  onPress?: () => void;
}

/** A card row that, unlike ListRow, emphasizes its value and never breaks it. */
export function AmountRow({
  name,
  caption,
  amount,
  leading,
  onPress,
}: AmountRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const label = [name, caption, amount].filter(Boolean).join(', ');
  const style = [styles.row, styles.paddedRow];
  const content = (
    <>
      {leading}
      <View style={isTextLarge ? styles.stackedTitles : styles.rowTitles}>
        <View style={!isTextLarge && styles.rowName}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
        {amount ? (
          <AppText style={[styles.amount, !isTextLarge && styles.trailing]}>
            {amount}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      label={label}
      feedback="highlight"
      onPress={onPress}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}
