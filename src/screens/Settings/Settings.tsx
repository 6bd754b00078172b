import type { ScreenProps } from '../../navigation/routes';

export function Settings(_props: ScreenProps<'Settings'>) {
  return null;
}
