import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/AppMark/AppMark';
import { AppText } from '../../components/AppText/AppText';
import { Gradient } from '../../components/Gradient/Gradient';
import { useAnnouncement } from '../../components/useAnnouncement';
import { PasswordCheck } from '../../containers/PasswordCheck/PasswordCheck';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { promptPendingChanged } from '../../store/slices/lockSlice';
import { unlockApp } from '../../store/thunks/lock';
import { useTheme } from '../../styles/ThemeContext';
import { MissingPassword } from './MissingPassword';
import { useStyles } from './styles';

export function Lock() {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const isPromptPending = useAppSelector(state => state.lock.isPromptPending);
  const isHashMissing = useAppSelector(
    state => state.lock.hashStatus === 'missing',
  );
  const title = t(isHashMissing ? 'lock.missingPassword.title' : 'lock.title');
  useAnnouncement(title);

  return (
    <View accessibilityViewIsModal style={styles.screen}>
      <Gradient colors={gradients.header} />
      {/* The short form moves above the keyboard, and the long one scrolls. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isHashMissing}
        style={styles.fill}>
        <ScrollView
          automaticallyAdjustKeyboardInsets={isHashMissing}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top }}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: insets.bottom },
          ]}>
          <View style={styles.spaceAbove} />
          <View style={styles.column}>
            <View style={styles.titles}>
              <AppMark />
              <AppText variant="heading" style={styles.title}>
                {title}
              </AppText>
              <AppText tone="gradientSecondary" style={styles.subtitle}>
                {t(
                  isHashMissing
                    ? 'lock.missingPassword.message'
                    : 'lock.subtitle',
                )}
              </AppText>
            </View>
            {isHashMissing ? (
              <MissingPassword />
            ) : (
              <PasswordCheck
                submitLabel={t('lock.unlock')}
                isPromptRequested={isPromptPending}
                onPromptShown={() => dispatch(promptPendingChanged(false))}
                onVerified={() => dispatch(unlockApp())}
              />
            )}
          </View>
          <View style={styles.spaceBelow} />
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
