import { createThemedStyles } from '../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => {
  const columnBorder = {
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  };
  return {
    root: { flex: 1, backgroundColor: colors.background },
    columns: { flex: 1, flexDirection: 'row' },
    sidebarColumn: { ...columnBorder, width: 264 },
    listColumn: { ...columnBorder, width: '32%', minWidth: 350, maxWidth: 440 },
  };
});
