import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarProps } from './Avatar';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { createThemedStyles } from './theme';

interface EditableAvatarProps extends Omit<AvatarProps, 'size' | 'isOnline'> {
  onPress: () => void;
}

/** The large avatar at the top of a form on the grouped background. */
export function EditableAvatar({ onPress, ...avatarProps }: EditableAvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={avatarProps.imageUri ? 'Change photo' : 'Add photo'}
      onPress={onPress}
      style={styles.button}
    >
      <Avatar {...avatarProps} size={104} />
      <View style={styles.badge}>
        <Icon icon={Camera} color="onFill" size={17} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 7,
    borderWidth: 3,
    borderRadius: 19,
    borderColor: colors.groupedBackground,
    backgroundColor: colors.accentFill,
  },
}));
