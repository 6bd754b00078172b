import type { DeadlineState } from '../../domain/status';
import type { StatusTone } from '../../styles/colors';

export const deadlineTones: Record<DeadlineState, StatusTone> = {
  active: 'success',
  expiring: 'warning',
  expired: 'danger',
};
