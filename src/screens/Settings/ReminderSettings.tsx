import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { range } from 'es-toolkit/math';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { NotificationBanner } from '../../containers/NotificationBanner/NotificationBanner';
import { MAX_LEAD_DAYS, MIN_LEAD_DAYS } from '../../domain/settings';
import { useAppSelector } from '../../store/hooks';
import { OptionRow } from './OptionRow';
import { PermissionRow } from './PermissionRow';
import { useStyles } from './styles';
import { useSetting } from './useSetting';

export function ReminderSettings() {
  const styles = useStyles();
  const { t } = useTranslation();
  const expiryLeadDays = useSetting('expiryLeadDays');
  const updateLeadDays = useSetting('updateLeadDays');
  const permissionStatus = useAppSelector(
    state => state.reminders.permissionStatus,
  );
  const options = useMemo(
    () =>
      range(MIN_LEAD_DAYS, MAX_LEAD_DAYS + 1).map(count => ({
        value: count,
        label: t('settings.dayCount', { count }),
      })),
    [t],
  );

  return (
    <>
      <SectionHeader title={t('settings.reminders')} />
      <NotificationBanner />
      <Card hasSeparators>
        {permissionStatus && <PermissionRow status={permissionStatus} />}
        <OptionRow
          title={t('settings.expiryLead')}
          leading={<IconTile icon={faHourglassHalf} color="amber" />}
          presentation="picker"
          options={options}
          {...expiryLeadDays}
        />
        <OptionRow
          title={t('settings.updateLead')}
          leading={<IconTile icon={faArrowsRotate} color="cyan" />}
          presentation="picker"
          options={options}
          {...updateLeadDays}
        />
      </Card>
      {permissionStatus === 'notDetermined' && (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {t('reminders.permission.notDeterminedHint')}
        </AppText>
      )}
    </>
  );
}
