import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { CircleConsentView } from './CircleConsentView';
import { useCodeConsent } from './use-circle-consent';

export function CircleConsentScreen({ route }: ScreenProps<'CircleConsent'>): ReactElement {
  return <CircleConsentView {...useCodeConsent(route.params)} />;
}
