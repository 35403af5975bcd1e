import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomPanel } from '@/components/app/BottomPanel';
import { SIZES, SPACING } from '@/src/styles/tokens';

import { useMapController } from './mapHooks';

/** The controls that float over the bottom of the map. The camera and the map's logo stay above them. */
export function MapPanel({ children }: PropsWithChildren): ReactElement {
  const { updateState } = useMapController();
  return (
    <BottomPanel style={styles.panel} onHeightChange={(bottomInset) => updateState({ bottomInset })}>
      {children}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: SIZES.panelWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
