import type { PlaybackState } from '@all-one/client';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import { Pressable, type PressableProps } from '../../ui/Pressable';
import { Spinner } from '../../ui/Spinner';
import { createThemedStyles, SIZES, useTheme, type ColorName } from '../../ui/theme';

type Status = PlaybackState['status'];

const BUTTON_SIZE = 40;
const LABELS: Record<Status, string> = {
  loading: 'Pause',
  playing: 'Pause',
  paused: 'Play',
  failed: 'Retry download',
};

interface PlayButtonProps extends Pick<PressableProps, 'disabled' | 'onPress' | 'onLongPress'> {
  status: Status;
  isOwn: boolean;
}

export function PlayButton({ status, isOwn, ...pressableProps }: PlayButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      aria-label={LABELS[status]}
      hitSlop={(SIZES.touchTarget - BUTTON_SIZE) / 2}
      style={[styles.button, isOwn && styles.ownButton]}
    >
      <StatusIcon status={status} color={isOwn ? 'accentFill' : 'onFill'} />
    </Pressable>
  );
}

function StatusIcon({ status, color }: { status: Status; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  if (status === 'loading') return <Spinner color={color} />;
  if (status === 'failed') {
    return <Icon icon={RotateCw} color={color} size={18} strokeWidth={2.5} />;
  }
  const Glyph = status === 'playing' ? Pause : Play;
  return <Glyph color={colors[color]} fill={colors[color]} size={16} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.accentFill,
  },
  ownButton: { backgroundColor: colors.onFill },
}));
