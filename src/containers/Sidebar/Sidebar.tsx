import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { Touchable } from '../../components/Touchable/Touchable';
import { STATUS_SCOPE_KINDS, type ListScope } from '../../domain/listScope';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCategories,
  selectLicenseCount,
} from '../../store/selectors/library';
import {
  selectCategoryCounts,
  selectScope,
  selectStatusCounts,
} from '../../store/selectors/list';
import { scopeChanged } from '../../store/slices/listSlice';
import { useTheme } from '../../styles/ThemeContext';
import { destinationIcons, statusScopeIcons } from '../navigationIcons';
import { SyncStatusLine } from '../SyncStatusLine/SyncStatusLine';
import { SidebarHeader } from './SidebarHeader';
import { SidebarRow } from './SidebarRow';
import { useStyles } from './styles';

interface SidebarProps {
  /** The route directly above Home, if any. */
  openRouteName: string | undefined;
}

export const Sidebar = memo(function Sidebar({ openRouteName }: SidebarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { openList, openRoute } = useAppNavigation();
  const currentScope = useAppSelector(selectScope);
  const licenseCount = useAppSelector(selectLicenseCount);
  const categories = useAppSelector(selectCategories);
  const categoryCounts = useAppSelector(selectCategoryCounts);
  const statusCounts = useAppSelector(selectStatusCounts);

  function getScopeProps(scope: ListScope) {
    const isListHidden = openRouteName === 'Dashboard';
    return {
      isSelected: !isListHidden && isEqual(scope, currentScope),
      onPress: () =>
        isListHidden ? openList(scope) : dispatch(scopeChanged(scope)),
    };
  }

  function renderCategory(
    categoryId: string | null,
    label: string,
    color: string,
  ) {
    return (
      <SidebarRow
        key={categoryId}
        label={label}
        dotColor={color}
        count={categoryCounts.get(categoryId) ?? 0}
        {...getScopeProps({ kind: 'category', categoryId })}
      />
    );
  }

  function renderDestination(name: keyof typeof destinationIcons) {
    return (
      <SidebarRow
        label={t(`shell.destinations.${name}`)}
        icon={destinationIcons[name]}
        isSelected={name === openRouteName}
        isDestination
        onPress={() => openRoute(name)}
      />
    );
  }

  return (
    <View
      style={[
        styles.sidebar,
        {
          paddingTop: Math.max(insets.top, spacing.md),
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}>
      <TextScaleLimit>
        <SidebarHeader />
        <ScrollView scrollsToTop={false} contentContainerStyle={styles.rows}>
          <SidebarRow
            label={t('list.scopes.all')}
            icon={faLayerGroup}
            count={licenseCount}
            {...getScopeProps({ kind: 'all' })}
          />
          {STATUS_SCOPE_KINDS.map(kind => (
            <SidebarRow
              key={kind}
              label={t(`list.scopes.${kind}`)}
              icon={statusScopeIcons[kind]}
              count={statusCounts[kind]}
              {...getScopeProps({ kind })}
            />
          ))}
          {renderDestination('Dashboard')}
          <View style={styles.groupHeader}>
            <AppText role="heading" variant="label" tone="secondary">
              {t('shell.destinations.Categories')}
            </AppText>
            <Touchable
              label={t('categories.editAll')}
              onPress={() => openRoute('Categories')}
              style={styles.groupAction}>
              <AppText variant="label" tone="secondary">
                {t('common.edit')}
              </AppText>
            </Touchable>
          </View>
          {categories.map(({ id, name, colorHex }) =>
            renderCategory(id, name, colorHex),
          )}
          {renderCategory(null, t('fields.uncategorized'), colors.inputBorder)}
        </ScrollView>
        <View style={[styles.rows, styles.footer]}>
          {renderDestination('RecentlyDeleted')}
          {renderDestination('ImportExport')}
          {renderDestination('Settings')}
          <SyncStatusLine />
        </View>
      </TextScaleLimit>
    </View>
  );
});
