import { screen } from '@testing-library/react-native';
import { buildCategory, buildLicense } from '../support/builders';
import { renderApp } from '../support/renderApp';

test('acceptance 6: the dashboard shows EUR 15.50 and USD 20.00 separately', async () => {
  const category = buildCategory({ name: 'Dev Tools' });
  const { user } = await renderApp({
    categories: [category],
    licenses: [
      buildLicense({
        price: '10.00',
        currency: 'EUR',
        categoryId: category.id,
      }),
      buildLicense({ price: '5.50', currency: 'EUR', categoryId: category.id }),
      buildLicense({ price: '20.00', currency: 'USD' }),
    ],
  });

  await user.press(screen.getByRole('button', { name: 'Dashboard' }));

  expect(screen.getByText('EUR 15.50')).toBeOnTheScreen();
  expect(screen.getByText('USD 20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dev Tools, €15.50')).toBeOnTheScreen();
});
