import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { useStyles } from './styles';

interface ReviewFooterProps {
  licenseCount: number;
  /** Categories or files that can be added even without a license. */
  hasOtherChanges: boolean;
  hasOpenQuestion: boolean;
  isBusy: boolean;
  onImport: () => void;
}

export function ReviewFooter({
  licenseCount,
  hasOtherChanges,
  hasOpenQuestion,
  isBusy,
  onImport,
}: ReviewFooterProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label =
    licenseCount > 0
      ? t('transfer.review.import', { count: licenseCount })
      : t(`transfer.review.${hasOtherChanges ? 'restoreMissing' : 'nothing'}`);
  return (
    <>
      {hasOpenQuestion && (
        <AppText variant="caption" tone="warning" style={styles.centeredText}>
          {t('transfer.review.answerFirst')}
        </AppText>
      )}
      <Button
        label={label}
        isBusy={isBusy}
        isDisabled={hasOpenQuestion || (licenseCount === 0 && !hasOtherChanges)}
        onPress={onImport}
      />
    </>
  );
}
