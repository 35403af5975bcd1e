import { useLayoutEffect, useMemo, type ReactElement } from 'react';

import { useActiveFeatures, useMapController } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { useFormatter } from '@/src/hooks/useFormatter';
import { buildWalkFeatures } from '@/src/maps/sources/draftFeatures';

import { RecordingNotice } from './RecordingNotice';
import { WalkReadout } from './WalkReadout';

/** While recording, the camera follows the user and taps on the map do nothing. */
export function RecordingMode({ draft, onFinish }: { draft: DraftView; onFinish: () => void }): ReactElement {
  const formatter = useFormatter();
  const { updateState, releaseCamera } = useMapController();
  const { shape } = resolveDraft(draft);
  const lapPointCount = draft.type === 'area' ? draft.track?.lapEnd?.pointCount : undefined;
  useActiveFeatures(
    useMemo(() => buildWalkFeatures(shape, formatter, lapPointCount), [shape, formatter, lapPointCount]),
  );
  useLayoutEffect(() => {
    updateState({ followMode: 'continuous' });
    return releaseCamera;
  }, [updateState, releaseCamera]);

  return (
    <MapPanel>
      <RecordingNotice draft={draft} />
      <WalkReadout draft={draft} onFinish={onFinish} />
    </MapPanel>
  );
}
