import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { createThemedStyles } from '../../../ui/theme';
import type { MessageProps } from '../message-context';
import type { MessageItem } from '../timeline/timeline-items';
import { ViewerControls, type ViewerControlsProps } from './ViewerControls';

const DISMISS_DISTANCE = 100;

export interface ImageViewerViewProps extends ViewerControlsProps {
  /** The loaded messages that have an image, which a sideways swipe pages through. */
  items: MessageItem[];
  FullImage: ComponentType<MessageProps>;
  onPageChange: (messageId: string) => void;
}

export function ImageViewerView({
  items,
  FullImage,
  onPageChange,
  ...controlProps
}: ImageViewerViewProps): ReactElement {
  const { currentItem, onClose } = controlProps;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [hasControls, setHasControls] = useState(true);
  const pullDistance = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - (2 * pullDistance.get()) / height }));

  function handlePull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    // By the time a release is reported, translateY is already animating back.
    if (released && pullDistance.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
    else pullDistance.set(Math.abs(translateY));
  }

  function handleIndexChange(index: number): void {
    const item = items[index];
    if (item) onPageChange(item.key);
  }

  function renderPage({ message }: MessageItem): ReactElement {
    const { image } = message;
    return (
      <View style={image && fitContainer(image.width / image.height, { width, height })}>
        <FullImage message={message} />
      </View>
    );
  }

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <Gallery
        // The gallery holds its page as an index, which shifts when an image is added or removed.
        key={items.map((item) => item.key).join()}
        data={items}
        initialIndex={items.indexOf(currentItem)}
        renderItem={renderPage}
        gap={16}
        windowSize={3}
        tapOnEdgeToItem={false}
        onTap={() => setHasControls((value) => !value)}
        onIndexChange={handleIndexChange}
        onVerticalPull={handlePull}
      />
      <View style={[StyleSheet.absoluteFill, styles.controls]}>
        {hasControls && <ViewerControls {...controlProps} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.background },
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
}));
