import { screen } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { TextField } from './TextField';

it('counts an emoji as one character', () => {
  renderView(<TextField label="Name" value="Sam 🎸" characterLimit={40} />);

  expect(screen.getByText('5/40')).toBeOnTheScreen();
});

it('replaces the hint with the error', () => {
  renderView(<TextField label="Name" value="" hint="Friends see this" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('Friends see this')).toBeNull();
});

it('uses a right-to-left base direction for Hebrew input', () => {
  renderView(<TextField label="Name" value="שלום Bob 123!" />);

  expect(screen.getByLabelText('Name')).toHaveStyle({ writingDirection: 'rtl' });
});
