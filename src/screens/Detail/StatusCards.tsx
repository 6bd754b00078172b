import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { deadlineTones } from '../../components/Badge/deadlineTones';
import { Card } from '../../components/Card/Card';
import { countDaysBetween } from '../../domain/calendarDate';
import type { License } from '../../domain/license';
import { getCurrentExpiryDate, isAutoRenewing } from '../../domain/renewal';
import {
  getExpiryState,
  getUpdatesDeadline,
  getUpdatesState,
  type StatusThresholds,
} from '../../domain/status';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectStatusThresholds } from '../../store/selectors/session';
import type { StatusTone } from '../../styles/colors';
import { useStyles } from './styles';

interface StatusCardProps {
  label: string;
  value: string;
  badge?: { label: string; tone: StatusTone };
}

function StatusCard({ label, value, badge }: StatusCardProps) {
  const styles = useStyles();
  return (
    <Card accessible style={styles.statusCard}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant="section" role="none">
        {value}
      </AppText>
      {badge && <Badge {...badge} style={styles.statusBadge} />}
    </Card>
  );
}

function getExpiryBadge(
  license: License,
  thresholds: StatusThresholds,
  t: TFunction,
) {
  const state = getExpiryState(license, thresholds);
  const tone = deadlineTones[state];
  if (state !== 'expiring' || !license.expiryDate) {
    return { tone, label: t(`list.states.${state}`) };
  }
  const count = countDaysBetween(thresholds.today, license.expiryDate);
  return {
    tone,
    label:
      count === 0
        ? t('detail.expiry.today')
        : t('detail.expiry.inDays', { count }),
  };
}

function getUpdatesBadge(
  license: License,
  thresholds: StatusThresholds,
  t: TFunction,
) {
  const state = getUpdatesState(license, thresholds);
  const tone = deadlineTones[state];
  if (state !== 'expiring' || !license.updatesUntil) {
    return {
      tone,
      label: t(
        state === 'expired'
          ? 'detail.updates.ended'
          : 'detail.updates.included',
      ),
    };
  }
  const count = countDaysBetween(thresholds.today, license.updatesUntil);
  return {
    tone,
    label:
      count === 0
        ? t('detail.updates.today')
        : t('detail.updates.inDays', { count }),
  };
}

export function StatusCards({ license }: { license: License }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const thresholds = useAppSelector(selectStatusThresholds);
  const expiryDate = getCurrentExpiryDate(license, thresholds.today);
  const updatesDeadline = getUpdatesDeadline(license);

  return (
    <View style={styles.statusCards}>
      <StatusCard
        label={t(
          isAutoRenewing(license)
            ? 'detail.expiry.renewsOn'
            : 'detail.expiry.label',
        )}
        value={expiryDate ? formatDate(expiryDate) : t('detail.expiry.never')}
        badge={getExpiryBadge(license, thresholds, t)}
      />
      <StatusCard
        label={t(
          updatesDeadline ? 'fields.updatesUntil' : 'detail.updates.label',
        )}
        value={
          updatesDeadline
            ? formatDate(updatesDeadline)
            : t(`fields.updateModes.${license.updateMode}`)
        }
        badge={
          license.updateMode === 'none'
            ? undefined
            : getUpdatesBadge(license, thresholds, t)
        }
      />
    </View>
  );
}
