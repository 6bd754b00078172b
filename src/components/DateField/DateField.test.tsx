import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { DateField } from './DateField';

function renderDateField(value: string | null) {
  const onChange = jest.fn();
  const { user } = renderComponent(
    <DateField label="Expiry" value={value} onChange={onChange} />,
  );
  return { user, onChange };
}

test('reports the date chosen in the picker', async () => {
  const { user, onChange } = renderDateField(null);
  await user.press(screen.getByRole('button', { name: 'Expiry' }));

  await user.paste(screen.getByPlaceholderText('YYYY-MM-DD'), '2028-02-29');

  expect(onChange).toHaveBeenLastCalledWith('2028-02-29');
});

test('Today chooses the date of the clock', async () => {
  const { user, onChange } = renderDateField(null);
  await user.press(screen.getByRole('button', { name: 'Expiry' }));

  await user.press(screen.getByRole('button', { name: 'Today' }));

  expect(onChange).toHaveBeenCalledWith('2027-01-10');
});

test('the clear button removes the date', async () => {
  const { user, onChange } = renderDateField('2027-03-01');

  await user.press(screen.getByRole('button', { name: 'Clear Expiry' }));

  expect(onChange).toHaveBeenCalledWith(null);
});
