import type { StatusTone } from '../../styles/colors';
import type { Theme } from '../../styles/theme';

export type TextTone =
  'primary' | 'secondary' | 'onPrimary' | 'gradientSecondary' | StatusTone;

export function getToneColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'onPrimary':
      return colors.onPrimary;
    case 'gradientSecondary':
      return colors.gradientSecondaryText;
    default:
      return tones[tone].text;
  }
}
