import type { ScreenProps } from '../../navigation/routes';

export function Editor(_props: ScreenProps<'Editor'>) {
  return null;
}
