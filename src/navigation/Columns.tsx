import {
  useNavigation,
  type StackNavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LicenseList } from '../containers/LicenseList/LicenseList';
import { Sidebar } from '../containers/Sidebar/Sidebar';
import { useReminderPress } from '../hooks/useReminderPress';
import { useLayout } from '../styles/layout';
import type { RouteParameters } from './routes';
import { useStyles } from './styles';
import { useAppCommands } from './useAppCommands';

interface ColumnsProps {
  state: StackNavigationState<RouteParameters>;
  /** The stack, which keeps its position so that resizing keeps its state. */
  children: ReactNode;
}

function findSelectedLicenseId({ routes }: ColumnsProps['state']) {
  const params = routes.find(route => route.name === 'Detail')?.params;
  return params && 'licenseId' in params ? params.licenseId : undefined;
}

export function Columns({ state, children }: ColumnsProps) {
  const styles = useStyles();
  const layout = useLayout();
  const { left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const topRouteName = state.routes[state.index]?.name;

  useAppCommands();
  useReminderPress();

  return (
    <View style={[styles.columns, { paddingLeft: left, paddingRight: right }]}>
      {layout === 'sidebar' && (
        <View style={styles.sidebarColumn}>
          <Sidebar openRouteName={state.routes[1]?.name} />
        </View>
      )}
      {/* The dashboard takes the list's width for its charts. */}
      {layout !== 'phone' && topRouteName !== 'Dashboard' && (
        <View style={styles.listColumn}>
          <LicenseList
            selectedLicenseId={findSelectedLicenseId(state)}
            hasArrowKeys={topRouteName === 'Home' || topRouteName === 'Detail'}
          />
        </View>
      )}
      {/* VoiceOver's escape gesture, which a native header would handle. */}
      <View
        collapsable={false}
        onAccessibilityEscape={state.index > 0 ? navigation.goBack : undefined}
        style={styles.root}>
        {children}
      </View>
    </View>
  );
}
