import { act } from '@testing-library/react-native';
import { flushPromises } from './renderApp';

export async function setConnected(services, isConnected) {
  act(() => services.connectivity.setConnected(isConnected));
  await flushPromises();
}
