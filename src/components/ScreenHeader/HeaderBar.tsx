import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { TextScaleLimit } from '../AppText/TextScaleLimit';
import { IconButton } from '../IconButton/IconButton';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

export interface HeaderBarProps {
  title?: string;
  actions?: ReactNode;
  isOnGradient?: boolean;
  onBack?: () => void;
  /** Shows Cancel and centers the title, as a form does. */
  onCancel?: () => void;
}

/** The row of a ScreenHeader, without insets, for use in a GradientHeader. */
export function HeaderBar({
  title,
  actions,
  isOnGradient = false,
  onBack,
  onCancel,
}: HeaderBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <TextScaleLimit>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon={faChevronLeft}
            label={t('common.back')}
            variant={isOnGradient ? 'onGradient' : 'chip'}
            onPress={onBack}
          />
        )}
        {onCancel && (
          <Touchable
            label={t('common.cancel')}
            onPress={() => onCancel()}
            style={styles.cancel}>
            <AppText variant="input">{t('common.cancel')}</AppText>
          </Touchable>
        )}
        <View style={styles.titleSlot}>
          {title ? (
            <AppText
              variant="section"
              numberOfLines={2}
              // Between two text buttons, a larger title would break inside a word.
              allowFontScaling={!onCancel}
              style={onCancel && styles.centeredTitle}>
              {title}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.actions, onCancel && styles.formActions]}>
          {actions}
        </View>
      </View>
    </TextScaleLimit>
  );
}
