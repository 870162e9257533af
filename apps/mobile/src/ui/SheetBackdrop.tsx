import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTheme } from './theme';

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}
