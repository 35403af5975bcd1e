import type { ReactElement } from 'react';

import { AppHeader, BackButton } from '@/components/app/AppHeader';
import { Screen } from '@/components/app/Screen';
import { ToolsMode } from '@/components/app/tools/ToolsMode';
import { withRouteMeasurement } from '@/components/app/withRouteMeasurement';
import { MapButtons } from '@/components/map/MapButtons';
import { MapSurface } from '@/components/map/MapSurface';
import { useOtherMeasurements } from '@/src/hooks/useOtherMeasurements';
import { translate } from '@/src/i18n/translate';
import type { Measurement } from '@/src/types/measurement';

function EditTools({ measurement }: { measurement: Measurement }): ReactElement {
  const otherMeasurements = useOtherMeasurements(measurement.id);
  return (
    <Screen>
      <AppHeader title={translate('tools.title', { name: measurement.name })} left={<BackButton isClose />} />
      <MapSurface isDrawing measurements={otherMeasurements}>
        <ToolsMode measurement={measurement} otherMeasurements={otherMeasurements} />
        <MapButtons />
      </MapSurface>
    </Screen>
  );
}

export const EditToolsScreen = withRouteMeasurement(EditTools);
