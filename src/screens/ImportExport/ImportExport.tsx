import type { ScreenProps } from '../../navigation/routes';

export function ImportExport(_props: ScreenProps<'ImportExport'>) {
  return null;
}
