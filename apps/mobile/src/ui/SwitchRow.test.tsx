import { screen, userEvent } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { SwitchRow } from './SwitchRow';

it.each([true, false])('reports the opposite of isOn=%s when pressed', async (isOn) => {
  const onChange = jest.fn();
  renderView(<SwitchRow title="Mute" isOn={isOn} onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Mute', checked: isOn }));

  expect(onChange).toHaveBeenCalledWith(!isOn);
});
