import Slider from '@react-native-community/slider';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveFeatures, useInitialFit } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { computePathLengthM } from '@/src/domain/geometry/computePathLengthM';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useHardwareBack } from '@/src/hooks/useHardwareBack';
import { translate } from '@/src/i18n/translate';
import { applyDrawingEdit } from '@/src/maps/drawing/drawingReducer';
import { buildRemovedPathFeatures, buildWalkFeatures } from '@/src/maps/sources/draftFeatures';
import { joinFeatureSets } from '@/src/maps/sources/features';
import { COLORS, SIZES } from '@/src/styles/tokens';

import { AppButton, ButtonRow } from '../AppButton';
import { AppText } from '../AppText';
import type { DrawingHistory } from '../drawing/useDrawingHistory';
import { ReadoutCard, ReadoutCells } from '../Readout';

/** Cuts the end off a track, for someone who forgot to press Finish. */
export function ShortenMode({
  drawing: { shape, dispatchAction },
  onClose,
}: {
  drawing: DrawingHistory;
  onClose: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const [pointCount, setPointCount] = useState(shape.points.length);
  const keptShape = useMemo(
    () => applyDrawingEdit(shape, { type: 'truncate', pointCount }),
    [shape, pointCount],
  );
  const removedPath = useMemo(() => shape.points.slice(pointCount - 1), [shape, pointCount]);
  const removedCount = shape.points.length - pointCount;

  useHardwareBack(onClose);
  useInitialFit(shape.points);
  useActiveFeatures(
    useMemo(
      () => joinFeatureSets([buildRemovedPathFeatures(removedPath), buildWalkFeatures(keptShape, formatter)]),
      [keptShape, removedPath, formatter],
    ),
  );

  return (
    <MapPanel>
      <ReadoutCard>
        <View>
          <AppText role="heading" variant="value">
            {translate('recording.shortenTitle')}
          </AppText>
          <AppText variant="caption" tone="muted">
            {translate('recording.shortenHint')}
          </AppText>
        </View>
        <Slider
          accessibilityLabel={translate('recording.shortenSlider')}
          aria-valuenow={pointCount}
          minimumValue={1}
          maximumValue={shape.points.length}
          step={1}
          value={shape.points.length}
          minimumTrackTintColor={COLORS.draft}
          maximumTrackTintColor={COLORS.dangerOnDark}
          thumbTintColor={COLORS.white}
          style={styles.slider}
          onValueChange={setPointCount}
        />
        <ReadoutCells
          cells={[
            {
              label: translate('recording.kept'),
              value: formatter.formatLength(computePathLengthM(keptShape.points)),
            },
            {
              label: translate('recording.removed'),
              value: formatter.formatLength(computePathLengthM(removedPath)),
            },
          ]}
        />
        <ButtonRow>
          <AppButton isSecondary label={translate('common.cancel')} onPress={onClose} />
          <AppButton
            label={translate('recording.shortenConfirm', { count: removedCount })}
            disabled={removedCount === 0}
            onPress={() => {
              dispatchAction({ type: 'truncate', pointCount });
              onClose();
            }}
          />
        </ButtonRow>
      </ReadoutCard>
    </MapPanel>
  );
}

const styles = StyleSheet.create({ slider: { height: SIZES.touchTarget } });
