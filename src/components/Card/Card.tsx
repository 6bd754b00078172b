import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Separator } from '../Separator/Separator';
import { useStyles } from './styles';

interface CardProps extends ViewProps {
  /** Separates the direct children, which must bring their own padding. */
  hasSeparators?: boolean;
}

export function Card({
  hasSeparators = false,
  style,
  children,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  if (!hasSeparators) {
    return (
      <View {...viewProps} style={[styles.card, styles.padded, style]}>
        {children}
      </View>
    );
  }

  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {/* A separate view clips the rows, so that the shadow stays visible. */}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
