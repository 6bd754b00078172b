import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { LICENSE_CHANGE_DELAY_MS } from '../../src/store/thunks/reminders';
import {
  advanceTime,
  createTestServices,
  renderApp,
} from '../support/renderApp';
import { pressButton } from '../support/screenActions';

test.each([
  ["today's 09:00", '2027-01-10T08:00', '2027-01-10T09:00'],
  [
    "tomorrow's 09:00 once today's has passed",
    '2027-01-10T10:00',
    '2027-01-11T09:00',
  ],
])(
  'acceptance 4: an expiry 10 days ahead shows Expiring and reminds at %s',
  async (_description, now, expectedFireTime) => {
    const clock = createFakeClock(new Date(now).getTime());
    const { services, user } = await renderApp({
      services: createTestServices({ clock }),
      settings: { expiryLeadDays: 14 },
    });

    await pressButton(user, 'Add license');
    await user.paste(screen.getByLabelText('Name'), 'Photo Editor');
    await pressButton(user, /^Expiry date/);
    await pressButton(user, '2027-01-20');
    await pressButton(user, 'Save');
    await pressButton(user, 'Back');
    await advanceTime(services, LICENSE_CHANGE_DELAY_MS);

    expect(
      screen.getByLabelText(/^Photo Editor,.*Expiring$/),
    ).toBeOnTheScreen();
    expect(services.reminders.notifications).toMatchObject([
      {
        fireAt: new Date(expectedFireTime).getTime(),
        body: 'Photo Editor expires on Jan 20, 2027.',
      },
    ]);
  },
);
