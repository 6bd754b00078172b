import type { ScreenProps } from '../../navigation/routes';

export function Home(_props: ScreenProps<'Home'>) {
  return null;
}
