import { useMemo, useState, type ReactElement } from 'react';

import { useActiveFeatures, useInitialFit } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { buildWalkFeatures } from '@/src/maps/sources/draftFeatures';
import type { Shape } from '@/src/types/geometry';

import { useDrawingHistory, type DrawingHistory } from '../drawing/useDrawingHistory';
import { useTapToAdd } from '../drawing/useTapToAdd';
import { Toolbar, ToolbarButton } from '../Toolbar';
import { RecordingNotice } from './RecordingNotice';
import { ShortenMode } from './ShortenMode';
import { WalkReadout } from './WalkReadout';

/** Leaves room around the track for the corner that the user may want to tap. */
const ZOOM_OFFSET = -0.3;
const MIN_FITTED_POINT_COUNT = 10;

type PausedModeProps = { draft: DraftView; snapTargets: Shape[]; onFinish: () => void };

function PausedControls({
  draft,
  snapTargets,
  drawing,
  onShorten,
  onFinish,
}: PausedModeProps & { drawing: DrawingHistory; onShorten: () => void }): ReactElement {
  const formatter = useFormatter();
  const { shape, hasEdits, dispatchAction } = drawing;
  useInitialFit(shape.points.length >= MIN_FITTED_POINT_COUNT ? shape.points : [], ZOOM_OFFSET);
  useTapToAdd(drawing, snapTargets);
  const lapPointCount = draft.type === 'area' ? draft.track?.lapEnd?.pointCount : undefined;
  useActiveFeatures(
    useMemo(() => buildWalkFeatures(shape, formatter, lapPointCount), [shape, formatter, lapPointCount]),
  );
  return (
    <MapPanel>
      <RecordingNotice draft={draft} />
      <Toolbar>
        <ToolbarButton
          label={translate('common.undo')}
          icon="arrow-undo"
          isRepeatable
          disabled={!hasEdits && shape.points.length === 0}
          onPress={() => dispatchAction({ type: 'undo' })}
        />
        <ToolbarButton
          label={translate('recording.shorten')}
          icon="splitTool"
          disabled={shape.points.length < 2}
          onPress={onShorten}
        />
      </Toolbar>
      <WalkReadout draft={draft} onFinish={onFinish} />
    </MapPanel>
  );
}

/** While paused, the user can undo points, tap a corner and shorten the end of the track. */
export function PausedMode(props: PausedModeProps): ReactElement {
  const drawing = useDrawingHistory(resolveDraft(props.draft).shape, useRuntime().drafts.replaceShape);
  const [isShortening, setIsShortening] = useState(false);
  return isShortening ? (
    <ShortenMode
      draft={props.draft}
      onShorten={(pointCount) => drawing.dispatchAction({ type: 'truncate', pointCount })}
      onClose={() => setIsShortening(false)}
    />
  ) : (
    <PausedControls {...props} drawing={drawing} onShorten={() => setIsShortening(true)} />
  );
}
