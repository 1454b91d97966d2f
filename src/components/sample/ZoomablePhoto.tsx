import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EmptyState } from '@/components/common/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import type { Photo } from '@/types/photo.types';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 64;

// Zooming needs the full resolution, but Android cannot draw a bitmap of more than about 100 MB.
const MAX_FULL_RESOLUTION_PIXELS = 20_000_000;

interface ZoomablePhotoProps {
  photo: Photo;
  /** Receives 1 for the next photo and −1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** Pinch or double-tap to zoom, drag to pan, and swipe sideways while not zoomed. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { fileStorage } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (x: number, y: number): { x: number; y: number } => {
    'worklet';
    const maxX = (frame.width * (scale.get() - 1)) / 2;
    const maxY = (frame.height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  if (isMissing) {
    return (
      <EmptyState
        tone="onPrimary"
        icon="broken-image"
        title="Photo file is missing"
        message="Its position and caption are still in the record."
      />
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            source={{ uri: fileStorage.resolveUri(photo.fileUri) }}
            accessibilityLabel={photo.caption ?? 'Sample photo'}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={photo.widthPx * photo.heightPx > MAX_FULL_RESOLUTION_PIXELS}
            onError={() => setIsMissing(true)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
