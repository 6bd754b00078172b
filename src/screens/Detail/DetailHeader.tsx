import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { IconButton } from '../../components/IconButton/IconButton';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import { HeaderBar } from '../../components/ScreenHeader/HeaderBar';
import type { License } from '../../domain/license';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCopyKey } from '../../hooks/useCopyKey';
import { useDeleteLicenses } from '../../hooks/useDeleteLicenses';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { useLayout } from '../../styles/layout';
import { LicenseIdentity } from './LicenseIdentity';
import { useStyles } from './styles';

interface DetailHeaderProps {
  license: License;
  onBack: () => void;
}

export function DetailHeader({ license, onBack }: DetailHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useLayout();
  const { pushRoute } = useAppNavigation();
  const { showMenu } = useOverlay();
  const copyKey = useCopyKey();
  const deleteLicenses = useDeleteLicenses();
  const anchor = useRef<View>(null);
  const isListSelection = useNavigationState(
    state => state.routes[1]?.name === 'Detail',
  );
  const hasBackButton = layout === 'phone' || !isListSelection;
  const routeParameters = { licenseId: license.id };

  const handleEdit = () => pushRoute('Editor', routeParameters);

  async function handleDelete() {
    if (await deleteLicenses([license])) {
      onBack();
    }
  }

  function handleMenuPress() {
    showMenu({
      anchor,
      items: [
        {
          label: t('detail.versionHistory'),
          icon: faClockRotateLeft,
          onPress: () => pushRoute('VersionHistory', routeParameters),
        },
        {
          label: t('common.delete'),
          icon: faTrash,
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  }

  useMenuCommand('edit', handleEdit);
  useMenuCommand('delete', handleDelete);
  useMenuCommand('copyKey', () => copyKey(license), license.keys.length > 0);

  const actions = (
    <>
      <Pill
        label={t('common.edit')}
        variant="onGradient"
        size="large"
        onPress={handleEdit}
      />
      <IconButton
        ref={anchor}
        icon={faEllipsis}
        label={t('common.moreActions')}
        variant="onGradient"
        onPress={handleMenuPress}
      />
    </>
  );

  return layout === 'sidebar' && !hasBackButton ? (
    <GradientHeader contentStyle={styles.singleRowHeader}>
      <LicenseIdentity license={license} style={styles.growing} />
      <View style={styles.headerActions}>{actions}</View>
    </GradientHeader>
  ) : (
    <GradientHeader>
      <HeaderBar
        isOnGradient
        actions={actions}
        onBack={hasBackButton ? onBack : undefined}
      />
      <LicenseIdentity license={license} />
    </GradientHeader>
  );
}
