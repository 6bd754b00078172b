import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { AddButton } from '../../components/AddButton/AddButton';
import type { License } from '../../domain/license';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectIsLibraryEmpty } from '../../store/selectors/library';
import {
  selectIsBulkMode,
  selectQuery,
  selectScope,
  selectVisibleLicenses,
} from '../../store/selectors/list';
import { useLayout } from '../../styles/layout';
import { BulkBar } from './BulkBar';
import { CollapsingHeader } from './CollapsingHeader';
import { ColumnHeader } from './ColumnHeader';
import { LicenseListItem } from './LicenseListItem';
import { ListHeader } from './ListHeader';
import { ListPlaceholder } from './ListPlaceholder';
import { useStyles } from './styles';
import { useArrowKeys } from './useArrowKeys';
import { useSelectionScroll } from './useSelectionScroll';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<License>);

const getLicenseId = (license: License) => license.id;
// A new search must show its first result, not keep the old scroll anchor.
const disabledScrollAnchoring = { disabled: true };

interface LicenseListProps {
  selectedLicenseId?: string;
  hasArrowKeys?: boolean;
}

export const LicenseList = memo(function LicenseList({
  selectedLicenseId,
  hasArrowKeys = false,
}: LicenseListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRoute } = useAppNavigation();
  const isPhone = useLayout() === 'phone';
  const licenses = useAppSelector(selectVisibleLicenses);
  const query = useAppSelector(selectQuery);
  const scope = useAppSelector(selectScope);
  const isBulkMode = useAppSelector(selectIsBulkMode);
  const isLibraryEmpty = useAppSelector(selectIsLibraryEmpty);
  const listRef = useRef<FlashListRef<License>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  useArrowKeys({
    licenses,
    selectedLicenseId,
    isEnabled: hasArrowKeys && !isBulkMode,
  });
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scope]);
  useSelectionScroll({ licenses, selectedLicenseId, listRef, isLoaded });

  const lastIndex = licenses.length - 1;
  const renderItem = useCallback<ListRenderItem<License>>(
    ({ item, index }) => (
      <LicenseListItem
        license={item}
        isInCard={isPhone}
        isFirst={index === 0}
        isLast={index === lastIndex}
        isSelected={item.id === selectedLicenseId}
      />
    ),
    [isPhone, lastIndex, selectedLicenseId],
  );

  return (
    <View style={isPhone ? styles.screen : styles.column}>
      {isPhone ? (
        <CollapsingHeader
          scrollOffset={scrollOffset}
          onHeightChange={setHeaderHeight}
        />
      ) : (
        <ColumnHeader />
      )}
      <AnimatedFlashList
        ref={listRef}
        data={licenses}
        keyExtractor={getLicenseId}
        renderItem={renderItem}
        ListHeaderComponent={
          <ListHeader topInset={isPhone ? headerHeight : 0} />
        }
        ListEmptyComponent={ListPlaceholder}
        contentContainerStyle={styles.listContent}
        maintainVisibleContentPosition={disabledScrollAnchoring}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLoad={() => setIsLoaded(true)}
        onScroll={handleScroll}
      />
      {isBulkMode && <BulkBar />}
      {isPhone && !isBulkMode && !isLibraryEmpty && (
        <AddButton
          label={t('list.addLicense')}
          isFloating
          onPress={() => openRoute('Editor')}
        />
      )}
    </View>
  );
});
