import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Pill } from '../../components/Pill/Pill';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SortableList } from '../../components/SortableList/SortableList';
import { createBlankCustomField } from '../../domain/customFieldInput';
import type { LicenseForm } from '../../domain/licenseForm';
import { useServices } from '../../services/ServicesContext';
import { CustomFieldEntry } from './CustomFieldEntry';
import { useStyles } from './styles';

export function CustomFieldsSection() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { fields, append, move, remove } = useFieldArray<
    LicenseForm,
    'customFields'
  >({ name: 'customFields' });

  function handleAdd() {
    append(createBlankCustomField(createUuid()), {
      focusName: `customFields.${fields.length}.label`,
    });
  }

  return (
    <>
      <SectionHeader
        title={t('fields.customFields')}
        action={
          <Pill
            label={t('editor.customFields.add')}
            icon={faPlus}
            onPress={handleAdd}
          />
        }
      />
      {fields.length === 0 ? (
        <Card>
          <AppText variant="caption" tone="secondary">
            {t('editor.customFields.empty')}
          </AppText>
        </Card>
      ) : (
        <View style={styles.sortableList}>
          <SortableList
            isNested
            items={fields}
            getKey={field => field.id}
            getLabel={field =>
              t('editor.customFields.numbered', {
                position: fields.indexOf(field) + 1,
              })
            }
            renderItem={(_field, dragHandle, index) => (
              <CustomFieldEntry
                index={index}
                dragHandle={dragHandle}
                onRemove={() => remove(index)}
              />
            )}
            onReorder={(_fields, fromIndex, toIndex) =>
              move(fromIndex, toIndex)
            }
          />
        </View>
      )}
    </>
  );
}
