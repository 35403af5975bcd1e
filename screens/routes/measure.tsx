import { useEffect, useState, type ReactElement } from 'react';

import { AppHeader, BackButton, HeaderButton } from '@/components/app/AppHeader';
import { AppIcon } from '@/components/app/AppIcon';
import { DraftEditor } from '@/components/app/drawing/DraftEditor';
import { PausedMode } from '@/components/app/recording/PausedMode';
import { RecordingMode } from '@/components/app/recording/RecordingMode';
import { StatusChip } from '@/components/app/recording/StatusChip';
import { useLeaveDraftGuard } from '@/components/app/recording/useDraftDialogs';
import { Screen } from '@/components/app/Screen';
import { MapButtons } from '@/components/map/MapButtons';
import { MapSurface } from '@/components/map/MapSurface';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useObservable } from '@/src/hooks/useObservable';
import { translate } from '@/src/i18n/translate';
import { selectMeasurements } from '@/src/store/selectors';

/** The pending draft: Drawing mode, GPS Recording and the Save sheet, over one map. */
export function MeasureScreen({ route, navigation }: ScreenProps<'Measure'>): ReactElement {
  const { drafts, recording } = useRuntime();
  const { runCommand } = useCommandRunner();
  const draft = useObservable(drafts.view);
  const measurements = useAppSelector(selectMeasurements);
  const [isSaving, setIsSaving] = useState(route.params.isSaving);
  const [draftId] = useState(draft?.id);
  useLeaveDraftGuard(draft);
  useEffect(() => {
    if (!draft) navigation.popTo('Tabs', { screen: 'Map', params: { fittedId: draftId } });
  }, [draft, draftId, navigation]);
  if (!draft) return <Screen />;

  const { status, type } = draft;
  const finishWalk = (): void =>
    runCommand(() => {
      recording.finishRecording();
      setIsSaving(true);
    });

  return (
    <Screen>
      <AppHeader
        title={translate(status === 'idle' ? `drawing.titles.${type}` : `recording.titles.${status}`)}
        titleIndicator={status === 'recording' && <AppIcon name="ellipse" size={12} tone="danger" />}
        left={
          isSaving ? (
            <HeaderButton
              label={translate('common.back')}
              icon="chevron-back"
              onPress={() => setIsSaving(false)}
            />
          ) : (
            <BackButton isClose />
          )
        }
      />
      <MapSurface
        isCameraStored
        isLocationHidden={isSaving}
        isDrawing={status !== 'recording'}
        measurements={measurements}
      >
        {status === 'recording' && <RecordingMode draft={draft} onFinish={finishWalk} />}
        {status === 'paused' && <PausedMode draft={draft} snapTargets={measurements} onFinish={finishWalk} />}
        {(status === 'idle' || status === 'finished') && (
          <DraftEditor
            draft={draft}
            snapTargets={measurements}
            isSaving={isSaving}
            onSavingChange={setIsSaving}
          />
        )}
        {!isSaving && <MapButtons isRecording={status === 'recording'} />}
        {!isSaving && <StatusChip isPaused={status === 'paused'} />}
      </MapSurface>
    </Screen>
  );
}
