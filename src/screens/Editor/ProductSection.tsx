import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { useServices } from '../../services/ServicesContext';
import { CategoryField } from './CategoryField';
import { FormTextField } from './FormTextField';
import { IconField } from './IconField';
import { IconSuggestion } from './IconSuggestion';
import { useStyles } from './styles';
import { useFieldWidths } from './useFieldWidths';

interface ProductSectionProps {
  shouldFocusName: boolean;
}

export function ProductSection({ shouldFocusName }: ProductSectionProps) {
  const styles = useStyles();
  const widths = useFieldWidths();
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Card>
      <View style={styles.nameRow}>
        <IconField />
        <FormTextField
          name="name"
          nextName="vendor"
          label={t('fields.name')}
          autoFocus={shouldFocusName}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.fill}
        />
      </View>
      {device.isMac && <IconSuggestion />}
      <View style={styles.row}>
        <FormTextField
          name="vendor"
          nextName="version"
          label={t('fields.vendor')}
          autoCapitalize="words"
          autoCorrect={false}
          style={widths.medium}
        />
        <FormTextField
          name="version"
          nextName="keys.0.keyValue"
          label={t('fields.version')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          style={widths.narrow}
        />
      </View>
      <CategoryField />
    </Card>
  );
}
