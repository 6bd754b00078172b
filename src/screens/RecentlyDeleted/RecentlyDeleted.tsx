import type { ScreenProps } from '../../navigation/routes';

export function RecentlyDeleted(_props: ScreenProps<'RecentlyDeleted'>) {
  return null;
}
