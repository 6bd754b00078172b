import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../../components/FieldFrame/FieldFrame';
import { Pill } from '../../components/Pill/Pill';
import { SelectField } from '../../components/SelectField/SelectField';
import { formatDecimalInput } from '../../domain/decimalInput';
import { useFormatters } from '../../i18n/useFormatters';
import { parseDate } from '../../import/table/parseDate';
import { parsePrice } from '../../import/table/parsePrice';
import type { ImportQuestion } from '../../import/table/questions';
import { useStyles } from './styles';

const MAX_PILL_COUNT = 4;

interface QuestionFieldProps {
  question: ImportQuestion;
  onAnswer: (answer: string) => void;
}

export function QuestionField({ question, onAnswer }: QuestionFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, decimalSeparator } = useFormatters();
  const { kind, header, example = '', answer } = question;

  /** Each choice shows what the example would become. */
  function listOptions(): { value: string; label: string }[] {
    switch (question.kind) {
      case 'dateOrder':
        return question.choices.map(value => {
          const date = parseDate(example)[value];
          const name = t(`transfer.choices.${value}`);
          return {
            value,
            label: date ? `${name} · ${formatDate(date)}` : name,
          };
        });
      case 'decimalSeparator':
        return question.choices.map(value => {
          const amount = parsePrice(example)[value];
          const name = t(`transfer.choices.${value}`);
          const text = formatDecimalInput(
            String(Number(amount)),
            decimalSeparator,
          );
          return { value, label: amount ? `${name} · ${text}` : name };
        });
      case 'currency':
        return question.choices.map(value => ({ value, label: value }));
      case 'licenseType':
      case 'billingPeriod':
        return question.choices.map(value => ({
          value,
          label:
            value === 'oneTime'
              ? t('transfer.choices.oneTime')
              : t(`fields.billingPeriods.${value}`),
        }));
    }
  }

  const label = t(`transfer.questions.${kind}`, { header, example });
  const options = listOptions().map(option => ({
    label: option.label,
    isSelected: option.value === answer,
    onPress: () => onAnswer(option.value),
  }));

  if (options.length > MAX_PILL_COUNT) {
    return <SelectField label={label} items={options} />;
  }
  return (
    <FieldFrame label={label}>
      <View style={styles.pills}>
        {options.map(option => (
          <Pill key={option.label} {...option} />
        ))}
      </View>
    </FieldFrame>
  );
}
