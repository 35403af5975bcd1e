import type { MapViewProps } from '@/components/map/mapViewContract';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

export const EVENT_MAP_TEST_ID = 'event-map';

/**
 * The stand-in for the Mapbox view in Jest. It draws nothing and completes each camera move immediately.
 * Its host view receives the props, so a test can read `sources` and fire `tap` and `cameraChange`.
 */
export function EventMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { isOnline, onCameraChange, onImageryStatusChange } = props;
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => onCameraChange(camera, false) }), [
    onCameraChange,
  ]);
  useEffect(
    () => onImageryStatusChange(isOnline ? 'loaded' : 'unavailable'),
    [isOnline, onImageryStatusChange],
  );
  return <View testID={EVENT_MAP_TEST_ID} {...props} />;
}
