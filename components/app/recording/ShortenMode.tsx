import Slider from '@react-native-community/slider';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveFeatures, useInitialFit } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { computePathLengthM } from '@/src/domain/geometry/computePathLengthM';
import { resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useHardwareBack } from '@/src/hooks/useHardwareBack';
import { translate } from '@/src/i18n/translate';
import { applyDrawingEdit } from '@/src/maps/drawing/drawingReducer';
import { buildRemovedPathFeatures, buildWalkFeatures } from '@/src/maps/sources/draftFeatures';
import { joinFeatureSets } from '@/src/maps/sources/features';
import { COLORS, SIZES } from '@/src/styles/tokens';
import type { Shape } from '@/src/types/geometry';

import { AppButton, ButtonRow } from '../AppButton';
import { AppText } from '../AppText';
import { ReadoutCard, ReadoutCells } from '../Readout';

type ShortenModeProps = { draft: DraftView; onShorten: (pointCount: number) => void; onClose: () => void };

/** Cuts the end off a track, for someone who forgot to press Finish. It starts at the end of the lap. */
export function ShortenMode({ draft, onShorten, onClose }: ShortenModeProps): ReactElement {
  const formatter = useFormatter();
  const shape = useMemo(
    (): Shape => ({ type: draft.type, points: resolveDraft(draft).recordedPoints, holes: [] }),
    [draft],
  );
  const [initialPointCount] = useState(
    (draft.type === 'area' && draft.track?.lapEnd?.pointCount) || shape.points.length,
  );
  const [pointCount, setPointCount] = useState(initialPointCount);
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
          value={initialPointCount}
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
              onShorten(pointCount);
              onClose();
            }}
          />
        </ButtonRow>
      </ReadoutCard>
    </MapPanel>
  );
}

const styles = StyleSheet.create({ slider: { height: SIZES.touchTarget } });
