import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card/Card';
import { DropZone } from '../../components/DropZone/DropZone';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { FileRow } from '../../containers/FileRow/FileRow';
import type { License } from '../../domain/license';
import { stageFile } from '../../files/stageFile';
import { useFileStaging } from '../../hooks/useFileStaging';
import type { ExternalFile } from '../../services/FilePicker';
import type { Services } from '../../services/Services';
import { useAppDispatch } from '../../store/hooks';
import { updateLicenses } from '../../store/thunks/licenses';
import { useTheme } from '../../styles/ThemeContext';

/** Saves a picked or dropped file at once, without the editor. */
export function AttachmentSection({ license }: { license: License }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [isAttaching, setIsAttaching] = useState(false);

  async function attachFile(services: Services, externalFile: ExternalFile) {
    setIsAttaching(true);
    try {
      const file = await stageFile(services, externalFile);
      await dispatch(
        updateLicenses([license.id], ({ attachments }) => ({
          attachments: [...attachments, file],
        })),
      );
    } finally {
      setIsAttaching(false);
    }
  }

  const { addFiles, pickFiles } = useFileStaging(attachFile, {
    contentType: 'any',
    allowsMultiple: true,
  });

  return (
    <>
      <SectionHeader title={t('fields.attachments')} />
      <DropZone testID="detail-drop-target" onDrop={addFiles}>
        <Card hasSeparators>
          {license.attachments.map(file => (
            <FileRow key={file.assetId} file={file} />
          ))}
          <ListRow
            title={t('editor.attachments.add')}
            leading={<IconTile icon={faPaperclip} tone="neutral" size={38} />}
            trailing={
              isAttaching && <ActivityIndicator color={colors.secondaryText} />
            }
            isDisabled={isAttaching}
            onPress={pickFiles}
          />
        </Card>
      </DropZone>
    </>
  );
}
