import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useAnnouncement } from '../useAnnouncement';
import { useStyles } from './styles';

/** The props that every labeled field shares. */
export interface FieldProps {
  label: string;
  /** The label then serves VoiceOver only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
}

export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon icon={faCircleExclamation} size={13} tone="danger" />
          <AppText
            role="alert"
            variant="caption"
            tone="danger"
            style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
