import { memo } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsLibraryEmpty } from '../../store/selectors/library';
import {
  selectIsListNarrowed,
  selectVisibleLicenses,
} from '../../store/selectors/list';
import { useLayout } from '../../styles/layout';
import { ConflictNotice } from '../ConflictNotice/ConflictNotice';
import { IconOffer } from '../IconOffer/IconOffer';
import { ListToolbar } from './ListToolbar';
import { RecentStrip } from './RecentStrip';
import { ScopeChips } from './ScopeChips';
import { useStyles } from './styles';

interface ListHeaderProps {
  /** The height of the header that floats over the list. */
  topInset: number;
}

/** Everything that scrolls with the list, above its first row. */
export const ListHeader = memo(function ListHeader({
  topInset,
}: ListHeaderProps) {
  const styles = useStyles();
  const hasSidebar = useLayout() === 'sidebar';
  const isLibraryEmpty = useAppSelector(selectIsLibraryEmpty);
  const isListNarrowed = useAppSelector(selectIsListNarrowed);
  const hasRows = useAppSelector(
    state => selectVisibleLicenses(state).length > 0,
  );

  return (
    <View style={{ paddingTop: topInset }}>
      <View style={styles.notices}>
        <ConflictNotice />
        <IconOffer />
      </View>
      {!isLibraryEmpty && (
        <>
          {!hasSidebar && <ScopeChips />}
          {!isListNarrowed && <RecentStrip />}
          {hasRows && <ListToolbar />}
        </>
      )}
    </View>
  );
});
