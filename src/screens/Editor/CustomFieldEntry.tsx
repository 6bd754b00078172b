import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { PickerField } from '../../components/PickerField/PickerField';
import {
  CUSTOM_FIELD_TYPES,
  type CustomFieldType,
} from '../../domain/customField';
import { isLosslessConversion } from '../../domain/customFieldInput';
import type { LicenseForm } from '../../domain/licenseForm';
import { useFormatters } from '../../i18n/useFormatters';
import { CustomFieldValue } from './CustomFieldValue';
import { FormTextField } from './FormTextField';
import { useStyles } from './styles';
import { useFieldWidths } from './useFieldWidths';

interface CustomFieldEntryProps {
  index: number;
  dragHandle: ReactElement;
  onRemove: () => void;
}

export function CustomFieldEntry({
  index,
  dragHandle,
  onRemove,
}: CustomFieldEntryProps) {
  const styles = useStyles();
  const widths = useFieldWidths();
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlay();
  const { decimalSeparator } = useFormatters();
  const { control, getValues, setValue } = useFormContext<LicenseForm>();
  const position = index + 1;
  const name = `customFields.${index}` as const;
  const { field: typeField } = useController({ control, name: `${name}.type` });
  const getTypeLabel = (type: CustomFieldType) =>
    t(`editor.customFields.types.${type}`);

  async function handleTypeChange(type: CustomFieldType) {
    const entry = getValues(name);
    if (isLosslessConversion(entry, type, decimalSeparator)) {
      setValue(`${name}.value`, entry.value.trim());
      typeField.onChange(type);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('editor.customFields.conversion.title', {
        type: getTypeLabel(type),
      }),
      message: entry.file
        ? t('editor.customFields.conversion.fileMessage', {
            title: entry.file.title,
          })
        : t('editor.customFields.conversion.valueMessage'),
      confirmLabel: t('editor.customFields.conversion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setValue(`${name}.value`, '');
      setValue(`${name}.file`, null);
      typeField.onChange(type);
    }
  }

  return (
    <View style={styles.sortableEntry}>
      <Card>
        <View style={styles.entryHeader}>
          {dragHandle}
          <AppText variant="control" tone="secondary" style={styles.fill}>
            {t('editor.customFields.numbered', { position })}
          </AppText>
          <IconButton
            icon={faTrashCan}
            label={t('editor.customFields.remove', { position })}
            size="small"
            tone="secondary"
            onPress={onRemove}
          />
        </View>
        <View style={styles.row}>
          <FormTextField
            name={`${name}.label`}
            label={t('editor.customFields.name')}
            accessibilityLabel={t('editor.customFields.numberedName', {
              position,
            })}
            style={widths.half}
          />
          <PickerField
            label={t('editor.customFields.type')}
            accessibilityLabel={t('editor.customFields.numberedType', {
              position,
            })}
            options={CUSTOM_FIELD_TYPES.map(value => ({
              value,
              label: getTypeLabel(value),
            }))}
            value={typeField.value}
            style={widths.half}
            onChange={handleTypeChange}
          />
        </View>
        <CustomFieldValue index={index} type={typeField.value} />
      </Card>
    </View>
  );
}
