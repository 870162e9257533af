import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientTile } from './GradientTile';
import { Icon } from './Icon';
import { ImageDisplayContext } from './image-display-context';
import { getInitials } from './initials';
import { Text } from './Text';
import { createThemedStyles, getHue } from './theme';

export interface AvatarProps {
  name: string;
  /** The id of the user or group, which selects the gradient. */
  colorSeed: string;
  size: number;
  imageUri?: string | null;
  /** Shown while `name` has no initials. */
  placeholderIcon?: LucideIcon;
  isOnline?: boolean;
}

export function Avatar({
  name,
  colorSeed,
  size,
  imageUri,
  placeholderIcon = UserRound,
  isOnline,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const onImageDisplay = useContext(ImageDisplayContext);
  const initials = getInitials(name);
  const dotSize = Math.round(6 + size * 0.18);
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden>
        <GradientTile gradient={getHue(colorSeed)} size={size}>
          {initials === '' ? (
            <Icon icon={placeholderIcon} color="onFill" size={size * 0.46} />
          ) : (
            <Text
              color="onFill"
              weight="semibold"
              allowFontScaling={false}
              style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
            >
              {initials}
            </Text>
          )}
          {imageUri ? (
            <Image
              source={{ uri: imageUri }}
              recyclingKey={imageUri}
              cachePolicy="memory"
              onDisplay={onImageDisplay}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </GradientTile>
      </View>
      {isOnline && (
        <View
          accessible
          role="img"
          aria-label="Online"
          style={[styles.onlineDot, { width: dotSize, height: dotSize, borderRadius: dotSize / 2 }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  onlineDot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 2.5,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
}));
