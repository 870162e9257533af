import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../../platform/permission';
import { ignoreEvent, type Story } from '../../../ui/story';
import { EXAMPLE_SERVER_URL } from '../contact.fixtures';
import { getOtherServerMessage } from '../other-server-message';
import { ScanContactCodeView } from './ScanContactCodeView';
import type { ContactCodeScan } from './use-contact-code-scan';

function Example({
  status = 'granted',
  ...scan
}: Partial<ContactCodeScan> & { status?: PermissionStatus }): ReactElement {
  return (
    <ScanContactCodeView
      permission={{ status, onRequest: ignoreEvent, onOpenSettings: ignoreEvent }}
      scan={{ isAdding: false, onScan: ignoreEvent, onScanAgain: ignoreEvent, ...scan }}
      isFocused
      onShowCode={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

export const PermissionNotAsked: Story = () => <Example status="undetermined" />;

export const PermissionDenied: Story = () => <Example status="denied" />;

export const Scanning: Story = () => <Example />;

export const Adding: Story = () => <Example isAdding />;

export const UnrecognizedCode: Story = () => <Example error="This isn't an All One QR code." />;

export const OtherServer: Story = () => (
  <Example error={getOtherServerMessage('https://family.example.net', EXAMPLE_SERVER_URL)} />
);
