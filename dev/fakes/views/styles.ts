import { createThemedStyles } from '../../../src/styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, radii, spacing, typography }) => ({
    calendar: { width: '100%', maxWidth: 340, alignSelf: 'center' },
    monthBar: { flexDirection: 'row', alignItems: 'center' },
    monthTitle: { flex: 1, paddingLeft: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
      width: '14.28%',
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
    },
    day: {
      width: 36,
      height: 36,
      borderRadius: radii.round,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectedDay: { backgroundColor: colors.primary },
    dateInput: {
      ...typography.mono,
      marginTop: spacing.sm,
      padding: spacing.sm,
      borderRadius: radii.small,
      backgroundColor: colors.chip,
      color: colors.text,
      textAlign: 'center',
    },
    optionList: { maxHeight: 216 },
    option: {
      minHeight: 40,
      borderRadius: radii.small,
      alignItems: 'center',
      justifyContent: 'center',
    },
    checkedOption: { backgroundColor: colors.chip },
  }),
);
