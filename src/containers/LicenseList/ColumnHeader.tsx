import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddButton } from '../../components/AddButton/AddButton';
import { AppText } from '../../components/AppText/AppText';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../styles/layout';
import { useTheme } from '../../styles/ThemeContext';
import { DestinationButtons } from './DestinationButtons';
import { ListSearchField } from './ListSearchField';
import { useStyles } from './styles';

export const ColumnHeader = memo(function ColumnHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRoute } = useAppNavigation();
  const hasSidebar = useLayout() === 'sidebar';
  const marginTop = Math.max(useSafeAreaInsets().top, useTheme().spacing.md);

  return (
    <TextScaleLimit>
      <View style={[styles.columnHeader, { marginTop }]}>
        {!hasSidebar && (
          <View style={styles.titleRow}>
            <AppText variant="heading" style={styles.growing}>
              {t('list.title')}
            </AppText>
            <DestinationButtons variant="chip" />
          </View>
        )}
        <View style={styles.titleRow}>
          <View style={styles.growing}>
            <ListSearchField variant="chip" />
          </View>
          <AddButton
            label={t('list.addLicense')}
            onPress={() => openRoute('Editor')}
          />
        </View>
      </View>
    </TextScaleLimit>
  );
});
