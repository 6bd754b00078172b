import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { FormTextField } from './FormTextField';

export function NotesSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('fields.notes')} />
      <Card>
        <FormTextField
          name="notes"
          label={t('fields.notes')}
          isLabelHidden
          isTall
          multiline
        />
      </Card>
    </>
  );
}
