import { screen } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { PersonListSkeleton } from './PersonListSkeleton';

it('presents all its rows to a screen reader as one loading indicator', () => {
  renderView(<PersonListSkeleton rowCount={3} />);

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(1);
});
