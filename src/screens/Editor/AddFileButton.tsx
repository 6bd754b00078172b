import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { useStyles } from './styles';

interface AddFileButtonProps {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function AddFileButton({
  accessibilityLabel,
  style,
  onPress,
}: AddFileButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.fileButton, style]}>
      <Icon icon={faPaperclip} size={14} />
      <AppText variant="control">{t('files.add')}</AppText>
    </Touchable>
  );
}
