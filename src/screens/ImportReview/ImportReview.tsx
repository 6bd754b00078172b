import type { ScreenProps } from '../../navigation/routes';

export function ImportReview(_props: ScreenProps<'ImportReview'>) {
  return null;
}
