import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapProvider } from '@/screens/contexts/MapProviderContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { COLORS } from '@/src/styles/tokens';

import { createMapController } from './createMapController';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { MapControllerContext } from './mapHooks';

/** A map that fills its parent, with `children` above it. Two mounted maps can exhaust a phone's memory. */
export function MapSurface({ children, ...canvasProps }: PropsWithChildren<MapCanvasProps>): ReactElement {
  const { store } = useRuntime();
  const { defaultCamera } = useMapProvider();
  const [controller] = useState(() => createMapController(store.getState().lastCamera ?? defaultCamera));
  const [hasLayout, setHasLayout] = useState(false);
  const isFocused = useIsFocused();
  return (
    <MapControllerContext value={controller}>
      <View
        style={styles.surface}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => {
          // A screen under another one can report a size of zero.
          if (height === 0) return;
          controller.updateState({ size: { width, height } });
          setHasLayout(true);
        }}
      >
        {isFocused && hasLayout && <MapCanvas {...canvasProps} />}
        {children}
      </View>
    </MapControllerContext>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, backgroundColor: COLORS.ink } });
