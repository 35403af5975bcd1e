import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useActiveFeatures, useInitialFit } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { MIN_POINT_COUNTS } from '@/src/constants/limits';
import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { computeDisplayedValues } from '@/src/domain/measurements/measureShape';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { buildCrossingFeatures, buildOutlineFeatures } from '@/src/maps/sources/draftFeatures';
import { joinFeatureSets } from '@/src/maps/sources/features';
import type { Shape } from '@/src/types/geometry';

import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { MainFigure, ReadoutCard, ReadoutCells } from '../Readout';
import { LocationAccessNotice } from '../recording/LocationAccessNotice';
import { formatShapeFigure, listShapeCells } from '../shapeReadout';
import { DefectNotice } from './DefectNotice';
import { DrawingToolbar } from './DrawingToolbar';
import type { DrawingHistory } from './useDrawingHistory';
import { useTapToAdd } from './useTapToAdd';
import { useVertexHandles } from './useVertexHandles';

type DrawingModeProps = {
  drawing: DrawingHistory;
  snapTargets: Shape[];
  isDraft: boolean;
  notice?: ReactNode;
  onSave: () => void;
};

function describeMissingPoints({ type, points }: Shape): string {
  return points.length === 0
    ? translate(`drawing.hints.${type}`)
    : translate('drawing.missingPoints', { count: Math.max(1, MIN_POINT_COUNTS[type] - points.length) });
}

/** Draws the pending draft, or edits the points of a saved measurement. */
export function DrawingMode({
  drawing,
  snapTargets,
  isDraft,
  notice,
  onSave,
}: DrawingModeProps): ReactElement {
  const formatter = useFormatter();
  const { showMessage } = useFeedback();
  const {
    displayedShape: shape,
    validatedShape,
    selectedAddress,
    clearSelection,
    handleFeatures,
    overlay,
  } = useVertexHandles(drawing, snapTargets);
  const defect = useMemo(() => findShapeDefect(validatedShape), [validatedShape]);
  const values = useMemo(() => computeDisplayedValues(shape, defect), [shape, defect]);
  const isIncomplete = defect?.reason === 'tooFewPoints';

  useInitialFit(shape.points);
  useTapToAdd(drawing, snapTargets);
  useActiveFeatures(
    useMemo(
      () =>
        joinFeatureSets([
          buildOutlineFeatures(shape, formatter, { isFilled: !defect }),
          handleFeatures,
          buildCrossingFeatures(defect),
        ]),
      [shape, formatter, handleFeatures, defect],
    ),
  );

  return (
    <>
      {overlay}
      <MapPanel>
        {defect && !isIncomplete ? (
          <DefectNotice defect={defect} />
        ) : (
          (notice ?? <LocationAccessNotice isBrief={shape.points.length > 0} />)
        )}
        <DrawingToolbar
          drawing={drawing}
          isDraft={isDraft}
          selectedAddress={selectedAddress}
          onDeselect={clearSelection}
        />
        <ReadoutCard>
          <MainFigure
            label={translate(`values.${shape.type}`)}
            figure={formatShapeFigure(shape, values, formatter)}
          />
          {isIncomplete && (
            <AppText variant="caption" tone="muted">
              {describeMissingPoints(shape)}
            </AppText>
          )}
          {!isIncomplete && shape.type !== 'marker' && (
            <ReadoutCells cells={listShapeCells(shape, values, formatter)} />
          )}
          <AppButton
            label={translate('common.save')}
            icon="checkmark"
            disabled={isIncomplete}
            onPress={() => (defect ? showMessage(translate('drawing.notSaved')) : onSave())}
          />
        </ReadoutCard>
      </MapPanel>
    </>
  );
}
