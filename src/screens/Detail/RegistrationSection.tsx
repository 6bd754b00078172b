import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { License } from '../../domain/license';
import { ValueRow } from './ValueRow';

const REGISTRATION_FIELDS = [
  'licenseeName',
  'licenseeEmail',
  'orderNumber',
  'websiteUrl',
] as const;

/** The values that an activation dialog asks for beside the key. */
export function RegistrationSection({ license }: { license: License }) {
  const { t } = useTranslation();
  const rows = REGISTRATION_FIELDS.flatMap(field => {
    const value = license[field];
    return value ? (
      <ValueRow
        key={field}
        label={t(`fields.${field}`)}
        value={value}
        action={field === 'websiteUrl' ? 'open' : 'copy'}
      />
    ) : (
      []
    );
  });

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('detail.registration')} />
      <Card hasSeparators>{rows}</Card>
    </>
  );
}
