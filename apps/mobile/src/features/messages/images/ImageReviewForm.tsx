import type { LocalImage } from '@all-one/client';
import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { StackHeader } from '../../../ui/StackHeader';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { InputBar } from '../composer/InputBar';
import { getLengthError } from '../composer/message-length';
import { SendButton } from '../composer/SendButton';
import { ComposerLayout } from '../ComposerLayout';
import { formatShortTtl } from '../ttl-labels';
import { ImageStrip } from './ImageStrip';

export interface ImageReviewFormProps {
  images: LocalImage[];
  recipientName: string;
  defaultTtlSeconds: number | null;
  isSending: boolean;
  onChangeCaption: (caption: string) => void;
  onSend: (caption: string, ttlSeconds: number | null) => void;
  onRemove: (image: LocalImage) => void;
  onClose: () => void;
}

/** Holds the caption itself, because props reach an overlay one render late. */
export function ImageReviewForm({ images, ...props }: ImageReviewFormProps): ReactElement {
  const [caption, setCaption] = useState('');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedImage = images[selectedIndex] ?? images.at(-1);
  const hasMultipleImages = images.length > 1;

  function changeCaption(text: string): void {
    setCaption(text);
    props.onChangeCaption(text);
  }

  const removeButton = hasMultipleImages && selectedImage && (
    <IconButton
      icon={Trash}
      label="Remove this photo"
      isDisabled={props.isSending}
      onPress={() => props.onRemove(selectedImage)}
    />
  );
  const sendButton = (
    <SendButton
      defaultTtlSeconds={props.defaultTtlSeconds}
      isDisabled={props.isSending || getLengthError(caption) !== null}
      onSend={(ttlSeconds) => props.onSend(caption, ttlSeconds)}
    />
  );
  const footer = (
    <>
      {hasMultipleImages && (
        <ImageStrip images={images} selectedImage={selectedImage} onSelect={setSelectedIndex} />
      )}
      <InputBar
        label="Caption"
        value={caption}
        trailingButton={sendButton}
        onChangeText={changeCaption}
      />
    </>
  );

  return (
    <ComposerLayout footer={footer}>
      <StackHeader actions={removeButton} onBack={props.onClose}>
        <Text role="heading" variant="headline" {...BAR_LINE_PROPS}>
          Send to {props.recipientName}
        </Text>
        <Text variant="footnote" color="secondaryText" {...BAR_LINE_PROPS}>
          {formatSummary(images.length, props.defaultTtlSeconds)}
        </Text>
      </StackHeader>
      <Image
        source={{ uri: selectedImage?.uri }}
        contentFit="contain"
        cachePolicy="memory"
        style={styles.image}
      />
    </ComposerLayout>
  );
}

function formatSummary(imageCount: number, ttlSeconds: number | null): string {
  const [subject, verb] =
    imageCount === 1 ? ['1 photo', 'disappears'] : [`${imageCount} photos`, 'disappear'];
  return ttlSeconds === null ? subject : `${subject} · ${verb} after ${formatShortTtl(ttlSeconds)}`;
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
