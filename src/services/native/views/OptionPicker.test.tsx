import { fireEvent, render, screen } from '@testing-library/react-native';
import { OptionPicker } from './OptionPicker';

const options = [
  { value: 'EUR', label: 'Euro' },
  { value: 'USD', label: 'US Dollar' },
];

function renderOptionPicker(value: string) {
  const onChange = jest.fn();
  render(
    <OptionPicker
      options={options}
      value={value}
      accessibilityLabel="Currency"
      onChange={onChange}
    />,
  );
  return { onChange, wheel: screen.getByLabelText('Currency') };
}

test('selects the row of the value', () => {
  expect(renderOptionPicker('USD').wheel.props.selectedIndex).toBe(1);
});

test('reports the value at which the wheel stops', () => {
  const { onChange, wheel } = renderOptionPicker('EUR');

  fireEvent(wheel, 'change', { nativeEvent: { newValue: 'USD', newIndex: 1 } });

  expect(onChange.mock.calls).toEqual([['USD']]);
});
