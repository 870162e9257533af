import { atom, useAtomValue } from 'jotai';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from './theme';

/** The height of a bar above every screen's header, such as the call bar. */
export const topBarHeightAtom = atom(0);

/** Returns the window coordinate of the header's lower edge, for a view outside the navigator. */
export function useHeaderBottom(): number {
  return useSafeAreaInsets().top + useAtomValue(topBarHeightAtom) + SIZES.header;
}
