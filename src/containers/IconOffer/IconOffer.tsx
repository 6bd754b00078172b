import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { IconOfferBanner } from './IconOfferBanner';

/** Offers once, on Mac, to fill in missing icons from installed applications. */
export function IconOffer() {
  const { device } = useServices();
  const isAnswered = useAppSelector(state => state.settings.iconOfferAnswered);
  return device.isMac && !isAnswered ? <IconOfferBanner /> : null;
}
