import type { ScreenProps } from '../../navigation/routes';

export function Password(_props: ScreenProps<'Password'>) {
  return null;
}
