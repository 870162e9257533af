import type { ReactElement } from 'react';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import { ProgressRing } from '../ProgressRing';
import { formatShortTtl } from '../ttl-labels';
import { useMetadataScale } from './use-metadata-scale';
import { useRemainingSeconds } from './use-remaining-seconds';

interface CountdownBadgeProps {
  ttlSeconds: number;
  /** Null until the server accepts the message, which starts the countdown. */
  expiresAt: string | null;
  color: ColorName;
}

export function CountdownBadge({
  ttlSeconds,
  expiresAt,
  color,
}: CountdownBadgeProps): ReactElement {
  const remainingSeconds = Math.min(useRemainingSeconds(expiresAt) ?? ttlSeconds, ttlSeconds);
  const scale = useMetadataScale();
  return (
    <>
      <ProgressRing
        fraction={remainingSeconds / ttlSeconds}
        size={11 * scale}
        strokeWidth={1.8 * scale}
        color={color}
      />
      <Text role="timer" variant="metadata" color={color} isTabular>
        {formatShortTtl(remainingSeconds)}
      </Text>
    </>
  );
}
