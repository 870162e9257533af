import type { LocalImage } from '@all-one/client';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Pressable } from '../../../ui/Pressable';
import { createThemedStyles, RADII } from '../../../ui/theme';

interface ImageStripProps {
  images: LocalImage[];
  selectedImage: LocalImage | undefined;
  onSelect: (index: number) => void;
}

export function ImageStrip({ images, selectedImage, onSelect }: ImageStripProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      role="tablist"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {images.map((image, index) => (
        <Pressable
          key={image.uri}
          role="tab"
          aria-label={`Photo ${index + 1}`}
          aria-selected={image === selectedImage}
          onPress={() => onSelect(index)}
          style={[styles.frame, image === selectedImage && styles.selectedFrame]}
        >
          <Image source={{ uri: image.uri }} cachePolicy="memory" style={styles.image} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { gap: 2, paddingHorizontal: 12, paddingTop: 10, paddingBottom: 4 },
  frame: { padding: 2, borderWidth: 2, borderColor: colors.background, borderRadius: RADII.card },
  selectedFrame: { borderColor: colors.accent },
  image: { width: 54, height: 54, borderRadius: RADII.small },
}));
