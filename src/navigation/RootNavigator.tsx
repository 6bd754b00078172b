import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Acknowledgments } from '../screens/Acknowledgments/Acknowledgments';
import { Categories } from '../screens/Categories/Categories';
import { Dashboard } from '../screens/Dashboard/Dashboard';
import { Detail } from '../screens/Detail/Detail';
import { Editor } from '../screens/Editor/Editor';
import { FilePreview } from '../screens/FilePreview/FilePreview';
import { Home } from '../screens/Home/Home';
import { ImportExport } from '../screens/ImportExport/ImportExport';
import { ImportReview } from '../screens/ImportReview/ImportReview';
import { Password } from '../screens/Password/Password';
import { RecentlyDeleted } from '../screens/RecentlyDeleted/RecentlyDeleted';
import { Settings } from '../screens/Settings/Settings';
import { VersionHistory } from '../screens/VersionHistory/VersionHistory';
import { useLayout } from '../styles/layout';
import { useTheme } from '../styles/ThemeContext';
import { Columns } from './Columns';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isPhone = useLayout() === 'phone';
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator
        layout={({ state, children }) => (
          <Columns state={state}>{children}</Columns>
        )}
        screenOptions={{
          headerShown: false,
          animation: isPhone ? 'default' : 'none',
        }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Detail" component={Detail} />
        <Stack.Screen name="Editor" component={Editor} />
        <Stack.Screen name="FilePreview" component={FilePreview} />
        <Stack.Screen name="VersionHistory" component={VersionHistory} />
        <Stack.Screen name="Dashboard" component={Dashboard} />
        <Stack.Screen name="Categories" component={Categories} />
        <Stack.Screen name="ImportExport" component={ImportExport} />
        <Stack.Screen name="ImportReview" component={ImportReview} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeleted} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="Password" component={Password} />
        <Stack.Screen name="Acknowledgments" component={Acknowledgments} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
