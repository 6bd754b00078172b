import type { ScreenProps } from '../../navigation/routes';

export function FilePreview(_props: ScreenProps<'FilePreview'>) {
  return null;
}
