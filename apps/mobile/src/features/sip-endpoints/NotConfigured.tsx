import Building2 from 'lucide-react-native/icons/building-2';
import Headset from 'lucide-react-native/icons/headset';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';

const CONTENT = {
  icon: ServerOff,
  title: "SIP isn't set up",
  description:
    "This server has no SIP gateway, so desk phones can't connect. Ask the person who runs it to add one.",
};

export function NotConfiguredState(): ReactElement {
  return <EmptyState {...CONTENT} satelliteIcons={[PhoneOff, Building2, Headset]} />;
}

/** For a screen whose data was created before the operator removed the gateway. */
export function NotConfiguredNotice(): ReactElement {
  return <Notice {...CONTENT} />;
}
