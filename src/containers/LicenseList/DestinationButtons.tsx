import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLockEnabled } from '../../store/selectors/lock';
import { lockApp } from '../../store/thunks/lock';
import { destinationIcons } from '../navigationIcons';

const MENU_DESTINATIONS = [
  'Categories',
  'ImportExport',
  'RecentlyDeleted',
  'Settings',
] as const;

interface DestinationButtonsProps {
  variant: 'chip' | 'onGradient';
}

/** Leads to the other screens in the layouts without a sidebar. */
export function DestinationButtons({ variant }: DestinationButtonsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openRoute } = useAppNavigation();
  const { showMenu } = useOverlay();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const anchor = useRef<View>(null);

  function handleMenuPress() {
    const items = MENU_DESTINATIONS.map(name => ({
      label: t(`shell.destinations.${name}`),
      icon: destinationIcons[name],
      onPress: () => openRoute(name),
    }));
    const lockItem = {
      label: t('shell.menu.lock'),
      icon: faLock,
      onPress: () => dispatch(lockApp()),
    };
    showMenu({ anchor, items: isLockEnabled ? [...items, lockItem] : items });
  }

  return (
    <>
      <IconButton
        icon={destinationIcons.Dashboard}
        label={t('shell.destinations.Dashboard')}
        variant={variant}
        onPress={() => openRoute('Dashboard')}
      />
      <IconButton
        ref={anchor}
        icon={faEllipsis}
        label={t('common.moreActions')}
        variant={variant}
        onPress={handleMenuPress}
      />
    </>
  );
}
