import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import type { DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { clampZoom, NO_ZOOM, scaleZoom } from '@/src/shared/diary/photoZoom';
import type { ImageSize } from '@/src/shared/services/photoServices';

const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale zooms out fully. */
const MIN_ZOOMED_SCALE = 1.05;
const MAX_TAP_DISTANCE = 12;

interface ZoomablePhotoProps {
  photo: DiaryPhoto;
  viewport: ImageSize;
  /** The accessible name. */
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onPress: () => void;
}

/** Shows the whole photo, uncropped, with pinch and double-tap zoom. */
export function ZoomablePhoto({
  photo,
  viewport,
  label,
  isZoomed,
  onZoomChange,
  onPress,
}: ZoomablePhotoProps): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed && zoom.get().scale !== 1) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      zoom.set(
        clampZoom(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport), photo, viewport),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale >= MIN_ZOOMED_SCALE));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(3 * MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        zoom.set(
          withTiming(clampZoom(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport), photo, viewport)),
        );
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onPress));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, singleTap))}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View accessible role="img" aria-label={label} collapsable={false} style={[styles.viewport, viewport]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <StoredPhoto fileName={photo.fileName} contentFit="contain" isFullSize />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
