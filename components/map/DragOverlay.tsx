import type { PropsWithChildren, ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createScreenProjection } from '@/src/maps/drawing/screenProjection';
import { commonStyles } from '@/src/styles/commonStyles';
import { RADII, SIZES } from '@/src/styles/tokens';
import type { Coordinate } from '@/src/types/geometry';

import { createDragTracker } from './createDragTracker';
import { useMapController, useMapState } from './mapHooks';

const MIN_DRAG_DISTANCE_PX = 5;

/** Holds the `DragHandle`s above either map, and passes every other touch through to it. */
export function DragOverlay({ children }: PropsWithChildren): ReactElement {
  return <View style={[commonStyles.overlay, styles.overlay]}>{children}</View>;
}

type DragHandleProps = {
  label: string;
  coordinate: Coordinate;
  sizePx?: number;
  /** At most once per frame. */
  onDrag: (coordinate: Coordinate) => void;
  /** Receives null when the system cancels the drag. */
  onDrop: (coordinate: Coordinate | null) => void;
  onPress?: () => void;
};

/** An invisible touch target. The map draws the handle itself, so it never lags behind a pan. */
export function DragHandle({
  label,
  coordinate,
  sizePx = SIZES.touchTarget,
  onDrag,
  onDrop,
  onPress,
}: DragHandleProps): ReactElement {
  const controller = useMapController();
  const [tracker] = useState(() => createDragTracker(controller));
  const [x, y] = createScreenProjection({ camera: useMapState('camera'), size: useMapState('size') }).project(
    coordinate,
  );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(MIN_DRAG_DISTANCE_PX)
      .onBegin((pointer) => tracker.beginDrag(coordinate, pointer))
      .onUpdate((pointer) => tracker.updateDrag(pointer, onDrag))
      .onEnd((pointer, isCompleted) => {
        const endCoordinate = tracker.endDrag(pointer);
        onDrop(isCompleted ? endCoordinate : null);
      }),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => onPress?.()),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        collapsable={false}
        style={[styles.handle, { left: x - sizePx / 2, top: y - sizePx / 2, width: sizePx, height: sizePx }]}
        onAccessibilityTap={onPress}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  handle: { position: 'absolute', borderRadius: RADII.full },
});
