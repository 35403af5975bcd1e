import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { ExportFormat } from '@/src/domain/formats/exportFormats';
import { describeSubject } from '@/src/i18n/describeMeasurements';
import { translate } from '@/src/i18n/translate';
import { COLORS } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { AppSheet } from '../AppSheet';
import { AppText } from '../AppText';
import { OptionRow } from '../OptionRow';

/** Rendering after every write would take as long as the export itself. */
const PROGRESS_STEP_COUNT = 8;

const FORMAT_OPTIONS = [
  { format: 'kml', icon: 'earth' },
  { format: 'geojson', icon: 'code-slash' },
] as const;

export function ExportSheet({
  measurements,
  onClose,
}: {
  measurements: Measurement[];
  onClose: () => void;
}): ReactElement {
  const { exportMeasurements } = useRuntime();
  const { runCommand } = useCommandRunner();
  const [progress, setProgress] = useState<number | null>(null);

  async function exportAs(format: ExportFormat): Promise<void> {
    setProgress(0);
    await exportMeasurements(
      measurements.map(({ id }) => id),
      format,
      (fraction) => setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    ).finally(() => setProgress(null));
    onClose();
  }

  return (
    <AppSheet
      title={translate('exporting.title', { subject: describeSubject(measurements) })}
      onClose={onClose}
    >
      {FORMAT_OPTIONS.map(({ format, icon }) => (
        <OptionRow
          key={format}
          icon={icon}
          title={translate(`exporting.formats.${format}`)}
          description={translate(`exporting.formatDescriptions.${format}`)}
          disabled={progress !== null}
          onPress={() => runCommand(() => exportAs(format))}
        />
      ))}
      <AppText variant="caption" tone="muted">
        {translate(progress === null ? 'exporting.hint' : 'exporting.writing')}
      </AppText>
      {progress !== null && (
        <View>
          <ProgressBar
            aria-label={translate('exporting.writing')}
            animatedValue={progress}
            color={COLORS.accent}
          />
        </View>
      )}
    </AppSheet>
  );
}
