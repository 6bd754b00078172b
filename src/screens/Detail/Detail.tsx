import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { ConflictNotice } from '../../containers/ConflictNotice/ConflictNotice';
import { toCalendarDate } from '../../domain/calendarDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLicense } from '../../store/selectors/library';
import { recordLicenseAccess } from '../../store/thunks/licenses';
import { AttachmentSection } from './AttachmentSection';
import { CustomFieldSection } from './CustomFieldSection';
import { DetailFrame } from './DetailFrame';
import { KeySection } from './KeySection';
import { PurchaseSection } from './PurchaseSection';
import { RegistrationSection } from './RegistrationSection';
import { RenewButton } from './RenewButton';
import { StatusCards } from './StatusCards';
import { useStyles } from './styles';
import { useBackAction } from './useBackAction';

export function Detail({ route }: ScreenProps<'Detail'>) {
  const { licenseId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { openRoute } = useAppNavigation();
  const handleBack = useBackAction();
  const license = useAppSelector(state => selectLicense(state, licenseId));

  useEffect(() => {
    dispatch(recordLicenseAccess(licenseId));
  }, [dispatch, licenseId]);

  if (!license) {
    return (
      <ScrollScreen header={<ScreenHeader onBack={handleBack} />}>
        <EmptyState
          icon={faTrash}
          tone="neutral"
          title={t('detail.deleted.title')}
          message={t('detail.deleted.message')}
          actions={
            <Button
              label={t('shell.destinations.RecentlyDeleted')}
              variant="secondary"
              onPress={() => openRoute('RecentlyDeleted')}
            />
          }
        />
      </ScrollScreen>
    );
  }

  return (
    <DetailFrame license={license} onBack={handleBack}>
      <ConflictNotice licenseId={licenseId} />
      <StatusCards license={license} />
      <RenewButton license={license} />
      <KeySection license={license} />
      <RegistrationSection license={license} />
      <PurchaseSection license={license} />
      <CustomFieldSection fields={license.customFields} />
      <AttachmentSection license={license} />
      {license.notes ? (
        <>
          <SectionHeader title={t('fields.notes')} />
          <Card>
            <AppText selectable>{license.notes}</AppText>
          </Card>
        </>
      ) : null}
      <AppText variant="caption" tone="secondary" style={styles.footnote}>
        {t('detail.addedOn', {
          date: formatDate(toCalendarDate(Date.parse(license.createdAt))),
        })}
      </AppText>
    </DetailFrame>
  );
}
