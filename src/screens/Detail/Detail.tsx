import type { ScreenProps } from '../../navigation/routes';

export function Detail(_props: ScreenProps<'Detail'>) {
  return null;
}
