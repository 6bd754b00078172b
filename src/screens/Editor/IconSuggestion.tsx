import { useContext, useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { LicenseIcon } from '../../components/LicenseIcon/LicenseIcon';
import { Pill } from '../../components/Pill/Pill';
import type { LicenseForm } from '../../domain/licenseForm';
import { stageIcon } from '../../files/stageFile';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useApplicationMatcher } from '../../hooks/useApplicationMatcher';
import { StagingCountContext } from '../../hooks/useFileStaging';
import { logFailure } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { useStyles } from './styles';

/** Returns null until the icon of the application at `bundlePath` is ready. */
function useApplicationIconPath(bundlePath: string | undefined) {
  const { installedApplications, logger } = useServices();
  const [iconPaths, setIconPaths] = useState<Record<string, string | null>>({});

  useEffect(() => {
    if (bundlePath) {
      installedApplications.exportIcon(bundlePath).then(
        path => setIconPaths(paths => ({ ...paths, [bundlePath]: path })),
        error => logFailure(logger, 'exportIcon', error),
      );
    }
  }, [bundlePath, installedApplications, logger]);

  return (bundlePath && iconPaths[bundlePath]) || null;
}

/** Offers the icon of the installed application that the name matches. */
export function IconSuggestion() {
  const styles = useStyles();
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const { control, setValue } = useFormContext<LicenseForm>();
  const [name, iconAssetId] = useWatch({
    control,
    name: ['name', 'iconAssetId'],
  });
  const addToStagingCount = useContext(StagingCountContext);
  const findApplication = useApplicationMatcher();
  const application = iconAssetId ? undefined : findApplication(name);
  const iconPath = useApplicationIconPath(application?.bundlePath);

  if (!application || !iconPath) {
    return null;
  }

  async function handleAccept(path: string) {
    addToStagingCount?.(1);
    await runAction('stageIcon', async () =>
      setValue('iconAssetId', await stageIcon(services, path), {
        shouldDirty: true,
      }),
    );
    addToStagingCount?.(-1);
  }

  return (
    <View style={styles.suggestion}>
      <LicenseIcon
        name={application.name}
        uri={services.fileStore.getFileUri(iconPath)}
        size={32}
      />
      <AppText variant="control" tone="info" style={styles.suggestionText}>
        {t('editor.icon.suggestion', { name: application.name })}
      </AppText>
      <Pill
        label={t('editor.icon.useSuggestion')}
        variant="primary"
        onPress={() => handleAccept(iconPath)}
      />
    </View>
  );
}
