import { screen, userEvent } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

const OPTIONS = [
  { value: null, label: 'Off' },
  { value: 30, label: '30 seconds' },
];

function createSheet(isOpen, onSelect = jest.fn()) {
  return (
    <Sheet isOpen={isOpen} title="Disappearing messages" onClose={jest.fn()}>
      <OptionList options={OPTIONS} selectedValue={null} onSelect={onSelect} />
    </Sheet>
  );
}

it('marks the selected option', () => {
  renderView(createSheet(true));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Off');
});

it('reports the value of the pressed option', async () => {
  const onSelect = jest.fn();
  renderView(createSheet(true, onSelect));

  await userEvent.press(screen.getByRole('radio', { name: '30 seconds' }));

  expect(onSelect).toHaveBeenCalledWith(30);
});

it('hides its content from screen readers as soon as it starts to close', () => {
  renderView(createSheet(true));

  screen.rerender(createSheet(false));

  expect(screen.queryByText('Disappearing messages')).toBeNull();
});

it('confines VoiceOver to its content while it is open', () => {
  renderView(createSheet(true));

  expect(screen.getByLabelText('Disappearing messages')).toHaveProp(
    'accessibilityViewIsModal',
    true,
  );
});
