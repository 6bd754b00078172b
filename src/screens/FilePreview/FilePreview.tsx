import { faCopy } from '@fortawesome/free-regular-svg-icons/faCopy';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { sendFile } from '../../files/sendFile';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useCopyText } from '../../hooks/useCopyText';
import { useFileStatus } from '../../hooks/useFileStatus';
import { useFileSummary } from '../../hooks/useFileSummary';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { useShareTask } from '../../hooks/useShareTask';
import type { ScreenProps } from '../../navigation/routes';
import type { FileShareService } from '../../services/FileShareService';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeContext';
import { PreviewContent } from './PreviewContent';
import { PreviewNotice } from './PreviewNotice';
import { useStyles } from './styles';
import { usePreview } from './usePreview';

export function FilePreview({ navigation, route }: ScreenProps<'FilePreview'>) {
  const { file } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const copyText = useCopyText();
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const { status, hasProblem, canRetry, retryTransfer } = useFileStatus(
    file.assetId,
  );
  const isOnDevice =
    status === null || status === 'uploading' || status === 'uploadFailed';
  const summary = useFileSummary(file, isOnDevice ? status : null);
  const { preview, reportFailure } = usePreview(file, isOnDevice);
  const { progress, runTask } = useShareTask();
  const canSend = isOnDevice && progress === null;

  useMenuCommand('cancel', navigation.goBack);

  function handleSend(method: keyof FileShareService) {
    runAction(method, () =>
      runTask(task => sendFile(services, file, method, task)),
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        isWide
        title={file.title}
        onBack={navigation.goBack}
        actions={
          preview.kind === 'text' && (
            <IconButton
              icon={faCopy}
              label={t('files.copyText')}
              variant="chip"
              onPress={() => copyText(preview.text)}
            />
          )
        }
      />
      <View style={[styles.column, { paddingBottom }]}>
        <View style={styles.viewer}>
          {isOnDevice ? (
            <PreviewContent
              title={file.title}
              preview={preview}
              onError={reportFailure}
            />
          ) : (
            <PreviewNotice
              icon={hasProblem ? faTriangleExclamation : faCloudArrowDown}
              tone={hasProblem ? 'warning' : 'info'}
              title={t(`files.status.${status}`)}
              message={t(`files.statusHelp.${status}`)}
              actions={
                canRetry && (
                  <Button label={t('common.retry')} onPress={retryTransfer} />
                )
              }
            />
          )}
        </View>
        <TextScaleLimit>
          <AppText variant="caption" tone="secondary" style={styles.summary}>
            {summary}
          </AppText>
          <ButtonRow>
            <Button
              label={t('files.saveCopy')}
              icon={faDownload}
              variant="secondary"
              isDisabled={!canSend}
              onPress={() => handleSend('saveFile')}
            />
            <Button
              label={t('files.share')}
              icon={faArrowUpFromBracket}
              isDisabled={!canSend}
              onPress={() => handleSend('shareFile')}
            />
          </ButtonRow>
        </TextScaleLimit>
      </View>
    </View>
  );
}
