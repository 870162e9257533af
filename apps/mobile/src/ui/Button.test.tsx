import { screen, userEvent } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { Button } from './Button';

it('calls onPress with no arguments', async () => {
  const onPress = jest.fn();
  renderView(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledWith();
});

it.each([{ isLoading: true }, { isDisabled: true }])('ignores a press when %j', async (props) => {
  const onPress = jest.fn();
  renderView(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('announces aria-label in place of its label', () => {
  renderView(<Button label="Unblock" aria-label="Unblock Sam" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Unblock Sam');
});
