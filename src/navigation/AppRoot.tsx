import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorScreen } from '../components/ErrorScreen/ErrorScreen';
import { LoadingState } from '../components/LoadingState/LoadingState';
import { OverlayProvider } from '../components/Overlay/OverlayProvider';
import { LockGate } from '../screens/Lock/LockGate';
import { logFailure } from '../services/logFailure';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startEnvironmentUpdates } from '../store/thunks/environment';
import { launchApp, startBackgroundTasks } from '../store/thunks/launch';
import { MenuCommandProvider } from './MenuCommandProvider';
import { RootNavigator } from './RootNavigator';
import { useStyles } from './styles';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('shell.renderFailed.title')}
      message={t('shell.renderFailed.message')}
      action={{
        label: t('shell.renderFailed.action'),
        onPress: resetErrorBoundary,
      }}
    />
  );
}

function LaunchedApp() {
  const dispatch = useAppDispatch();
  const { logger } = useServices();

  useEffect(() => dispatch(startBackgroundTasks()), [dispatch]);

  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={error => logFailure(logger, 'render', error)}>
      <LockGate>
        <OverlayProvider>
          <MenuCommandProvider>
            <RootNavigator />
          </MenuCommandProvider>
        </OverlayProvider>
      </LockGate>
    </ErrorBoundary>
  );
}

/** Launches the app, and shows no screen of it until the launch is ready. */
export function AppRoot() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector(state => state.session.launchStatus);

  useEffect(() => {
    const stopEnvironmentUpdates = dispatch(startEnvironmentUpdates());
    dispatch(launchApp());
    return stopEnvironmentUpdates;
  }, [dispatch]);

  return (
    <View style={styles.root}>
      {launchStatus === 'loading' && <LoadingState />}
      {launchStatus === 'ready' && <LaunchedApp />}
      {launchStatus === 'failed' && (
        <ErrorScreen
          title={t('shell.launchFailed.title')}
          message={t('shell.launchFailed.message')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(launchApp()),
          }}
        />
      )}
      {launchStatus === 'databaseTooNew' && (
        <ErrorScreen
          title={t('shell.databaseTooNew.title')}
          message={t('shell.databaseTooNew.message')}
        />
      )}
    </View>
  );
}
