import { render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

function renderDatePicker() {
  const onChange = jest.fn();
  render(
    <DatePicker
      value="2027-03-14"
      locale="de"
      accessibilityLabel="Expiry"
      onChange={onChange}
    />,
  );
  return { onChange, nativeProps: screen.getByLabelText('Expiry').props };
}

test('shows the date in the local time zone', () => {
  expect(renderDatePicker().nativeProps.date).toBe(
    new Date(2027, 2, 14).getTime(),
  );
});

test('reports the local calendar date of the selection', () => {
  const { nativeProps, onChange } = renderDatePicker();
  const timestamp = new Date(2027, 11, 31, 23, 30).getTime();

  nativeProps.onChange({ nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('2027-12-31');
});
