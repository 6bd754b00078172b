import type { ScreenProps } from '../../navigation/routes';

export function VersionHistory(_props: ScreenProps<'VersionHistory'>) {
  return null;
}
