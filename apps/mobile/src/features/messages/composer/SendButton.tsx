import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services';
import { TtlSheet } from '../TtlSheet';
import { ComposerButton } from './ComposerButton';

const SHEET_TITLE = 'Send with a timer';

interface SendButtonProps {
  defaultTtlSeconds: number | null;
  isDisabled: boolean;
  onSend: (ttlSeconds: number | null) => void;
}

/** A long press offers another TTL for this message only. */
export function SendButton({
  defaultTtlSeconds,
  isDisabled,
  onSend,
}: SendButtonProps): ReactElement {
  const { haptics } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (isDisabled) return;
    haptics.playEffect('impact');
    setIsSheetOpen(true);
  }

  function sendWithTtl(ttlSeconds: number | null): void {
    setIsSheetOpen(false);
    onSend(ttlSeconds);
  }

  return (
    <>
      <ComposerButton
        icon={ArrowUp}
        label="Send"
        isDisabled={isDisabled}
        accessibilityActions={[{ name: 'longpress', label: SHEET_TITLE }]}
        onAccessibilityAction={openSheet}
        onPress={() => onSend(defaultTtlSeconds)}
        onLongPress={openSheet}
      />
      <TtlSheet
        isOpen={isSheetOpen}
        title={SHEET_TITLE}
        description="Choose how long this one message lasts. It's sent as soon as you choose."
        value={defaultTtlSeconds}
        onSelect={sendWithTtl}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
