import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useApplicationMatcher } from '../../hooks/useApplicationMatcher';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLicenses } from '../../store/selectors/library';
import { fillMissingIcons } from '../../store/thunks/files';
import { updateSetting } from '../../store/thunks/settings';

export function IconOfferBanner() {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const licenses = useAppSelector(selectLicenses);
  const findApplication = useApplicationMatcher();
  const [isFilling, setIsFilling] = useState(false);

  const matches = useMemo(
    () =>
      licenses.flatMap(({ id, name, iconAssetId }) => {
        const bundlePath = !iconAssetId && findApplication(name)?.bundlePath;
        return bundlePath ? { licenseId: id, bundlePath } : [];
      }),
    [findApplication, licenses],
  );

  const recordAnswer = () => dispatch(updateSetting('iconOfferAnswered', true));

  async function handleAccept() {
    setIsFilling(true);
    await runAction('fillMissingIcons', async () => {
      const count = await dispatch(fillMissingIcons(matches));
      await recordAnswer();
      showToast(
        count > 0
          ? { message: t('files.iconOffer.added', { count }) }
          : { message: t('files.iconOffer.noneAdded'), tone: 'danger' },
      );
    });
    setIsFilling(false);
  }

  if (isFilling) {
    return (
      <Banner
        tone="info"
        icon={faWandMagicSparkles}
        message={t('files.iconOffer.progress')}
      />
    );
  }
  return matches.length === 0 ? null : (
    <Banner
      tone="info"
      icon={faWandMagicSparkles}
      message={t('files.iconOffer.message', { count: matches.length })}
      action={{ label: t('files.iconOffer.accept'), onPress: handleAccept }}
      onDismiss={() => runAction('declineIconOffer', recordAnswer)}
    />
  );
}
