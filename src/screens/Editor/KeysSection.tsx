import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill/Pill';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { createBlankKey, type LicenseForm } from '../../domain/licenseForm';
import { MAX_KEY_COUNT } from '../../domain/limits';
import { useServices } from '../../services/ServicesContext';
import { KeyEntry } from './KeyEntry';

export function KeysSection() {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { fields, append, remove } = useFieldArray<LicenseForm, 'keys'>({
    name: 'keys',
  });
  const keyCount = fields.length;

  function handleAdd() {
    append(createBlankKey(createUuid()), {
      focusName: `keys.${keyCount}.keyValue`,
    });
  }

  return (
    <>
      <SectionHeader
        title={t('fields.keys')}
        caption={t('editor.keys.count', {
          keyCount,
          maxKeyCount: MAX_KEY_COUNT,
        })}
        action={
          keyCount < MAX_KEY_COUNT && (
            <Pill
              label={t('editor.keys.add')}
              icon={faPlus}
              onPress={handleAdd}
            />
          )
        }
      />
      {fields.map(({ id }, index) => (
        <KeyEntry key={id} index={index} onRemove={() => remove(index)} />
      ))}
    </>
  );
}
