import type { ScreenProps } from '../../navigation/routes';

export function Dashboard(_props: ScreenProps<'Dashboard'>) {
  return null;
}
