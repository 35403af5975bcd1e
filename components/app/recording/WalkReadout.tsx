import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { computeLiveValues, resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsGpsBlocked } from '@/src/hooks/useLocationAccess';
import { formatDuration } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';

import { AppButton, ButtonRow } from '../AppButton';
import { MainFigure, ReadoutCard, ReadoutCells } from '../Readout';
import { formatShapeFigure, listShapeCells } from '../shapeReadout';

const CLOCK_INTERVAL_MS = 250;

function useElapsedText(): string {
  const { recording, services } = useRuntime();
  const [elapsedText, setElapsedText] = useState(() => formatDuration(recording.getElapsedMs()));
  useEffect(() => {
    const timerId = setInterval(() => {
      if (services.device.isForeground()) setElapsedText(formatDuration(recording.getElapsedMs()));
    }, CLOCK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [recording, services]);
  return elapsedText;
}

/** The live values of a GPS session, with Pause or Resume, and Finish. */
export function WalkReadout({ draft, onFinish }: { draft: DraftView; onFinish: () => void }): ReactElement {
  const { recording } = useRuntime();
  const { runCommand } = useCommandRunner();
  const formatter = useFormatter();
  const isGpsBlocked = useIsGpsBlocked();
  const { shape } = resolveDraft(draft);
  const values = useMemo(() => computeLiveValues(draft), [draft]);
  const toStartCell = {
    label: translate('values.toStart'),
    value: formatter.formatLength(draft.track?.distanceToStartM ?? 0),
  };
  const timeCell = { label: translate('values.time'), value: useElapsedText() };

  return (
    <ReadoutCard>
      <MainFigure
        label={translate(draft.type === 'area' ? 'values.areaSoFar' : 'values.distanceSoFar')}
        figure={formatShapeFigure(shape, values, formatter)}
      />
      <ReadoutCells
        cells={[
          ...listShapeCells(shape, values, formatter, draft.type === 'area' ? [toStartCell] : []),
          timeCell,
        ]}
      />
      <ButtonRow>
        {draft.status === 'recording' ? (
          <AppButton
            isLarge
            isSecondary
            label={translate('recording.pause')}
            icon="pause"

            onPress={() => runCommand(recording.pauseRecording)}
          />
        ) : (
          <AppButton
            isLarge
            isSecondary
            label={translate('recording.resume')}
            icon="play"
            disabled={isGpsBlocked}
            onPress={() => runCommand(recording.startRecording)}
          />
        )}
        <AppButton isLarge label={translate('recording.finish')} icon="flag" onPress={onFinish} />
      </ButtonRow>
    </ReadoutCard>
  );
}
