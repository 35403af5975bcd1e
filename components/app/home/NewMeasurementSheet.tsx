import type { ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { FREE_MEASUREMENT_LIMIT } from '@/src/constants/limits';
import { createManualPoint } from '@/src/domain/geometry/points';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsLocked } from '@/src/hooks/useEntitlement';
import { translate } from '@/src/i18n/translate';
import { MEASUREMENT_TYPES, type Coordinate, type MeasurementType } from '@/src/types/geometry';

import { AppSheet } from '../AppSheet';
import { Notice } from '../Notice';
import { OptionRow } from '../OptionRow';

/** A new marker starts at `markerCoordinate`, the place that the user searched for. */
type NewMeasurementSheetProps = { markerCoordinate: Coordinate | null; onClose: () => void };

export function NewMeasurementSheet({ markerCoordinate, onClose }: NewMeasurementSheetProps): ReactElement {
  const { drafts } = useRuntime();
  const { runCommand } = useCommandRunner();
  const navigation = useAppNavigation();
  const isAtLimit = useIsLocked('save');

  function startDraft(type: MeasurementType): void {
    drafts.startDraft(type);
    if (type === 'marker' && markerCoordinate)
      drafts.replaceShape({ points: [createManualPoint(markerCoordinate)] });
    onClose();
    navigation.navigate('Measure', { isSaving: false });
  }

  return (
    <AppSheet title={translate('map.newTitle')} onClose={onClose}>
      {isAtLimit && (
        <Notice
          icon="premium"
          title={translate('map.limitTitle', { limit: FREE_MEASUREMENT_LIMIT })}
          body={translate('map.limitBody')}
          action={{
            label: translate('paywall.plans'),
            onPress: () => navigation.navigate('Paywall', { action: 'save' }),
          }}
        />
      )}
      {MEASUREMENT_TYPES.map((type) => (
        <OptionRow
          key={type}
          icon={type}
          title={translate(`common.types.${type}`)}
          description={translate(`map.typeDescriptions.${type}`)}
          onPress={() => runCommand(() => startDraft(type))}
        />
      ))}
    </AppSheet>
  );
}
