import type { ReactElement } from 'react';
import { ServicesContext, type Services } from '../platform/services';

export function App({ services }: { services: Services }): ReactElement {
  return <ServicesContext value={services} />;
}
