import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII } from '../../../ui/theme';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  isLoading = false,
  onPress,
}: ActionTileProps): ReactElement {
  return (
    <Pressable aria-label={label} aria-busy={isLoading} onPress={onPress} style={useStyles().tile}>
      {isLoading ? <Spinner color="accent" /> : <Icon icon={icon} color="accent" />}
      <Text
        variant="footnote"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 68,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
}));
