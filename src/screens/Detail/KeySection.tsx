import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { License } from '../../domain/license';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { KeyRow } from './KeyRow';

export function KeySection({ license }: { license: License }) {
  const { t } = useTranslation();
  const { pushRoute } = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('fields.keys')} />
      <Card hasSeparators>
        {license.keys.map((key, index) => (
          <KeyRow key={key.id} licenseKey={key} position={index + 1} />
        ))}
        {license.keys.length === 0 && (
          <ListRow
            title={t('detail.addKey')}
            leading={<IconTile icon={faKey} tone="neutral" size={38} />}
            hasChevron
            onPress={() =>
              pushRoute('Editor', {
                licenseId: license.id,
                shouldFocusKey: true,
              })
            }
          />
        )}
      </Card>
    </>
  );
}
