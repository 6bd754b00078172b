import type { ScreenProps } from '../../navigation/routes';

export function Categories(_props: ScreenProps<'Categories'>) {
  return null;
}
