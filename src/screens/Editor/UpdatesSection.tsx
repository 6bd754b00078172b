import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { UPDATE_MODES } from '../../domain/license';
import type { LicenseForm } from '../../domain/licenseForm';
import { FormDateField } from './FormDateField';
import { FormPickerField } from './FormPickerField';
import { useStyles } from './styles';
import { useFieldWidths } from './useFieldWidths';

export function UpdatesSection() {
  const styles = useStyles();
  const widths = useFieldWidths();
  const { t } = useTranslation();
  const updateMode = useWatch<LicenseForm, 'updateMode'>({
    name: 'updateMode',
  });
  return (
    <>
      <SectionHeader title={t('editor.sections.updates')} />
      <Card style={styles.row}>
        <FormPickerField
          name="updateMode"
          values={UPDATE_MODES}
          getLabel={mode => t(`fields.updateModes.${mode}`)}
          style={widths.wide}
        />
        {updateMode === 'untilDate' && (
          <FormDateField name="updatesUntil" style={widths.date} />
        )}
      </Card>
    </>
  );
}
