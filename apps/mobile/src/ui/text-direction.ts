import { direction } from 'direction';
import type { TextStyle } from 'react-native';

const RIGHT_TO_LEFT_STYLE: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };
const LEFT_TO_RIGHT_STYLE: TextStyle = { writingDirection: 'ltr' };

/** Returns the style that sets the base direction of `text` from its first strong character. */
export function getTextDirectionStyle(text: string): TextStyle {
  // `direction` classifies emoji as left-to-right, so it receives only the first letter.
  const firstLetter = /\p{Letter}/u.exec(text)?.[0] ?? '';
  return direction(firstLetter) === 'rtl' ? RIGHT_TO_LEFT_STYLE : LEFT_TO_RIGHT_STYLE;
}
