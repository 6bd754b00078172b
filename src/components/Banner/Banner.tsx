import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StatusTone } from '../../styles/colors';
import { useIsTextLarge } from '../../styles/layout';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import type { Action } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { Touchable } from '../Touchable/Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { useStyles } from './styles';

const defaultIcons = {
  success: faCircleCheck,
  warning: faTriangleExclamation,
  danger: faCircleExclamation,
  info: faCircleInfo,
  neutral: faCircleInfo,
};

interface BannerProps {
  tone: StatusTone;
  message: string;
  icon?: IconDefinition;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  tone,
  message,
  icon = defaultIcons[tone],
  action,
  onDismiss,
}: BannerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones[tone].fill;
  const isError = tone === 'danger';
  const isTextLarge = useIsTextLarge();
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        { backgroundColor },
      ]}>
      <Icon icon={icon} tone={tone} />
      <View style={isTextLarge ? styles.stackedBody : styles.body}>
        <AppText
          role={isError ? 'alert' : undefined}
          variant="control"
          tone={tone}
          style={[styles.message, !isTextLarge && styles.inlineMessage]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            style={[styles.action, !isTextLarge && styles.inlineAction]}>
            <AppText variant="control" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={faXmark}
          label={t('common.close')}
          size="small"
          tone={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
