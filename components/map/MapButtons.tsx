import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/app/AppIcon';
import { DarkSurface } from '@/components/app/palette';
import { Touchable } from '@/components/app/Touchable';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { useMapState } from './mapHooks';
import { MapStyleSheet } from './MapStyleSheet';
import { useLocateUser } from './useLocateUser';

/** The style switcher, and Locate, which during a recording is Recenter and lights up after a pan. */
export function MapButtons({ isRecording = false }: { isRecording?: boolean }): ReactElement {
  const [isChoosingStyle, setIsChoosingStyle] = useState(false);
  const locateUser = useLocateUser(isRecording ? 'continuous' : 'once');
  const isOffCenter = useMapState('followMode') === 'off' && isRecording;
  return (
    <DarkSurface style={styles.column}>
      <Touchable
        aria-label={translate('map.style')}
        style={[commonStyles.centered, styles.button]}
        onPress={() => setIsChoosingStyle(true)}
      >
        <AppIcon name="layers-outline" />
      </Touchable>
      <Touchable
        aria-label={translate(isRecording ? 'map.recenter' : 'map.locate')}
        style={[commonStyles.centered, styles.button, isOffCenter && styles.highlighted]}
        onPress={locateUser}
      >
        <AppIcon name="crosshairs" />
      </Touchable>
      {isChoosingStyle && <MapStyleSheet onClose={() => setIsChoosingStyle(false)} />}
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  button: {
    borderRadius: RADII.full,
    backgroundColor: COLORS.ink,
    borderColor: COLORS.accent,
    borderWidth: 1,
  },
  highlighted: { backgroundColor: COLORS.primary },
});
