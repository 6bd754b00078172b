import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import type { License } from '../../domain/license';
import {
  advanceExpiry,
  isRenewable,
  restartSubscription,
  type RenewalFields,
  type Subscription,
} from '../../domain/renewal';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useThrottle } from '../../hooks/useThrottle';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors/session';
import { replaceExpiry } from '../../store/thunks/licenses';

export function RenewButton({ license }: { license: License }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const { showMenu, showToast } = useOverlay();
  const runThrottled = useThrottle();
  const today = useAppSelector(selectToday);
  const anchor = useRef<View>(null);

  if (!isRenewable(license) || license.autoRenews) {
    return null;
  }

  function applyRenewal(subscription: Subscription, renewed: RenewalFields) {
    const undoRenewal = () =>
      runAction('undoRenewal', () =>
        dispatch(replaceExpiry(license.id, renewed, subscription)),
      );
    runAction('renewSubscription', async () => {
      await dispatch(replaceExpiry(license.id, subscription, renewed));
      showToast({
        message: t('detail.renew.done', {
          date: formatDate(renewed.expiryDate),
        }),
        action: { label: t('common.undo'), onPress: undoRenewal },
      });
    });
  }

  function handleRenew(subscription: Subscription) {
    const fromOldDate = advanceExpiry(subscription, 1);
    if (subscription.expiryDate >= today) {
      applyRenewal(subscription, fromOldDate);
      return;
    }
    const buildItem = (label: string, renewed: RenewalFields) => ({
      label,
      caption: t('detail.renew.newExpiry', {
        date: formatDate(renewed.expiryDate),
      }),
      onPress: () => applyRenewal(subscription, renewed),
    });
    showMenu({
      title: t('detail.renew.question'),
      anchor,
      items: [
        buildItem(
          t('detail.renew.fromOldDate', {
            date: formatDate(subscription.expiryDate),
          }),
          fromOldDate,
        ),
        buildItem(
          t('detail.renew.fromToday'),
          restartSubscription(subscription, today),
        ),
      ],
    });
  }

  return (
    <View ref={anchor} collapsable={false}>
      <Button
        label={t('detail.renew.action')}
        icon={faArrowsRotate}
        variant="secondary"
        onPress={() => runThrottled(() => handleRenew(license))}
      />
    </View>
  );
}
