import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { SpecialPermissions } from '../permissions/use-special-permissions';

const PERMISSION_ROWS = [
  {
    permission: 'batteryExemption',
    title: 'Run in the background',
    subtitle: 'Stay connected while the phone sleeps',
  },
  {
    permission: 'fullScreenIntent',
    title: 'Full-screen calls',
    subtitle: 'Keep a call on screen while it rings',
  },
] as const;

export function SpecialPermissionSection({
  isGranted,
  onRequest,
}: SpecialPermissions): ReactElement {
  return (
    <Section title="On this phone">
      {PERMISSION_ROWS.map(({ permission, title, subtitle }) => (
        <ListRow
          key={permission}
          title={title}
          subtitle={subtitle}
          trailing={
            isGranted[permission] ? (
              <Icon icon={CircleCheck} color="success" label="Allowed" />
            ) : (
              <Button
                label="Allow"
                aria-label={`Allow: ${title}`}
                variant="tinted"
                isCompact
                onPress={() => onRequest(permission)}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
