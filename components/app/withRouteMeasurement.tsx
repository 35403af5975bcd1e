import type { ComponentType, ReactElement } from 'react';

import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useCloseScreenWhen } from '@/src/hooks/useCloseScreenWhen';
import type { Measurement } from '@/src/types/measurement';

import { Screen } from './Screen';

type MeasurementRouteProps = { route: { params: { measurementId: string } } };

/** Makes a screen that shows the route's measurement, and closes when that no longer exists. */
export function withRouteMeasurement(
  Content: ComponentType<{ measurement: Measurement }>,
): (props: MeasurementRouteProps) => ReactElement {
  return function MeasurementRoute({ route }: MeasurementRouteProps): ReactElement {
    const measurement = useAppSelector(
      (state): Measurement | undefined => state.measurements[route.params.measurementId],
    );
    useCloseScreenWhen(!measurement);
    return measurement ? <Content key={measurement.id} measurement={measurement} /> : <Screen />;
  };
}
