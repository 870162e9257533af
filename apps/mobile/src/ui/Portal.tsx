import { Portal as LibraryPortal } from '@gorhom/portal';
import { Fragment, useId, type ReactElement, type ReactNode } from 'react';

/**
 * Renders `children` above all screens. The library's host lists its portals without keys, so
 * closing one would otherwise mount each later one again, without its state.
 */
export function Portal({ children }: { children: ReactNode }): ReactElement {
  const key = useId();
  return (
    <LibraryPortal>
      <Fragment key={key}>{children}</Fragment>
    </LibraryPortal>
  );
}
