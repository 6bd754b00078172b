import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { ActivityContext } from '../ActivityContext';
import { TextField } from './TextField';

test('typing reports activity', async () => {
  const reportActivity = jest.fn();
  const { user } = renderComponent(
    <ActivityContext value={reportActivity}>
      <TextField label="Name" />
    </ActivityContext>,
  );

  await user.type(screen.getByLabelText('Name'), 'a');

  expect(reportActivity).toHaveBeenCalled();
});

test('a secure field reveals its text on request', async () => {
  const { user } = renderComponent(<TextField label="Password" isSecure />);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
