import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { FormTextField, urlInputProps } from './FormTextField';
import { useStyles } from './styles';
import { useFieldWidths } from './useFieldWidths';

export function RegistrationSection() {
  const styles = useStyles();
  const widths = useFieldWidths();
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('editor.sections.registration')} />
      <Card style={styles.row}>
        <FormTextField
          name="licenseeName"
          nextName="licenseeEmail"
          label={t('fields.licenseeName')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          style={widths.wide}
        />
        <FormTextField
          name="licenseeEmail"
          nextName="orderNumber"
          label={t('fields.licenseeEmail')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          style={widths.wide}
        />
        <FormTextField
          name="orderNumber"
          nextName="websiteUrl"
          label={t('fields.orderNumber')}
          autoCapitalize="none"
          autoCorrect={false}
          style={widths.wide}
        />
        <FormTextField
          {...urlInputProps}
          name="websiteUrl"
          label={t('fields.websiteUrl')}
          placeholder={t('editor.urlPlaceholder')}
          style={widths.wide}
        />
      </Card>
    </>
  );
}
