import type { ScreenProps } from '../../navigation/routes';

export function Acknowledgments(_props: ScreenProps<'Acknowledgments'>) {
  return null;
}
