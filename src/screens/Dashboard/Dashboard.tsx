import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { HeaderBar } from '../../components/ScreenHeader/HeaderBar';
import type { Currency } from '../../domain/money';
import { useDestinationBack } from '../../hooks/useDestinationBack';
import { useAppSelector } from '../../store/hooks';
import { selectCurrencyTotals } from '../../store/selectors/dashboard';
import { selectIsLibraryEmpty } from '../../store/selectors/library';
import { useTheme } from '../../styles/ThemeContext';
import { DashboardSections } from './DashboardSections';
import { EmptyDashboard } from './EmptyDashboard';
import { OutlookCards } from './OutlookCards';
import { useStyles } from './styles';
import { TotalSummary } from './TotalSummary';

const TWO_COLUMN_MIN_WIDTH = 640;

export function Dashboard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const paddingBottom = spacing.xxl + useSafeAreaInsets().bottom;
  const handleBack = useDestinationBack();
  const isEmpty = useAppSelector(selectIsLibraryEmpty);
  const totals = useAppSelector(selectCurrencyTotals);
  const [currency, setCurrency] = useState<Currency>();
  const [width, setWidth] = useState(windowWidth);
  const [isScrolled, setIsScrolled] = useState(false);

  if (isEmpty) {
    return <EmptyDashboard onBack={handleBack} />;
  }

  const selectedTotal =
    totals.find(total => total.currency === currency) ?? totals[0];
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH * fontScale;
  const headerBar = (
    <HeaderBar title={t('dashboard.title')} isOnGradient onBack={handleBack} />
  );

  return (
    <View
      style={styles.screen}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        // A bounce at the top would detach the gradient from the screen's edge.
        bounces={isScrolled}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)
        }>
        <GradientHeader isWide>
          <View style={styles.headerBarSlot}>{!isScrolled && headerBar}</View>
          <TotalSummary
            totals={totals}
            selectedTotal={selectedTotal}
            hasTwoColumns={hasTwoColumns}
            onSelectCurrency={setCurrency}
          />
        </GradientHeader>
        <View style={[styles.content, { paddingBottom }]}>
          <OutlookCards />
          <DashboardSections
            total={selectedTotal}
            hasTwoColumns={hasTwoColumns}
          />
        </View>
      </ScrollView>
      {/* Keeps Back in reach, and the content out from under the status bar. */}
      {isScrolled && (
        <View style={styles.pinnedHeader}>
          <GradientHeader isWide contentStyle={styles.pinnedHeaderContent}>
            {headerBar}
          </GradientHeader>
        </View>
      )}
    </View>
  );
}
