import { render, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { fakeViews } from '../../dev/fakes/views/fakeViews';
import { OverlayProvider } from '../../src/components/Overlay/OverlayProvider';
import { getI18n } from '../../src/i18n/getI18n';
import { ServicesContext } from '../../src/services/ServicesContext';

/** Renders a component with the providers that it needs, and no store. */
export function renderComponent(component: ReactNode) {
  const services = createFakeServices({ views: fakeViews });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={getI18n('en-US')}>
          <OverlayProvider>{component}</OverlayProvider>
        </I18nextProvider>
      </ServicesContext>
    </SafeAreaInsetsContext>,
  );
  return { services, user: userEvent.setup() };
}
