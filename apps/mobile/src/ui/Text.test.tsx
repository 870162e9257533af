import { screen } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { Text } from './Text';

it.each([
  ['שלום Bob 123!', 'rtl'],
  ['👋 12 مرحبا', 'rtl'],
  ['Bob שלום', 'ltr'],
  ['123!', 'ltr'],
])('gives %j the base direction %s', (text, expected) => {
  renderView(<Text directionFrom={text}>{text}</Text>);

  expect(screen.getByText(text)).toHaveStyle({ writingDirection: expected });
});
