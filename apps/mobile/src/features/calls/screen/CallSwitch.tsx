import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { CallButton } from './CallButton';

interface CallSwitchProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function CallSwitch({ isOn, onChange, ...buttonProps }: CallSwitchProps): ReactElement {
  return (
    <CallButton
      {...buttonProps}
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'selected' : 'neutral'}
      onPress={() => onChange(!isOn)}
    />
  );
}
