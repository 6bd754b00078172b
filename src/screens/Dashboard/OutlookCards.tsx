import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { Touchable } from '../../components/Touchable/Touchable';
import { OUTLOOK_DAYS } from '../../domain/status';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectOutlookCounts } from '../../store/selectors/dashboard';
import { useIsTextLarge } from '../../styles/layout';
import { useStyles } from './styles';

const cards = [
  { kind: 'expiringInOutlook', icon: faHourglassHalf },
  { kind: 'updatesEndingInOutlook', icon: faArrowsRotate },
] as const;

export function OutlookCards() {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { openList } = useAppNavigation();
  const counts = useAppSelector(selectOutlookCounts);

  return (
    <View style={[styles.outlook, !isTextLarge && styles.columns]}>
      {cards.map(({ kind, icon }) => {
        const value = counts[kind];
        const title = t(`dashboard.outlook.${kind}`, { days: OUTLOOK_DAYS });
        return (
          <Touchable
            key={kind}
            label={t('dashboard.outlook.label', { title, value })}
            onPress={() => openList({ kind })}
            style={[styles.outlookTarget, !isTextLarge && styles.column]}>
            <Card style={styles.outlookCard}>
              <View style={styles.row}>
                <IconTile
                  icon={icon}
                  tone={value > 0 ? 'warning' : 'neutral'}
                  size={34}
                  isRound
                />
                <AppText
                  variant="heading"
                  role="none"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.outlookFigure}>
                  {formatNumber(value)}
                </AppText>
                <Icon icon={faChevronRight} size={12} tone="secondary" />
              </View>
              <AppText variant="caption" tone="secondary">
                {title}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}
