import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveFeatures, useMapController } from '@/components/map/mapHooks';
import { MapSurface } from '@/components/map/MapSurface';
import { resolveColorHex } from '@/src/domain/measurements/groups';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import type { Formatter } from '@/src/i18n/createFormatter';
import { buildOutlineFeatures } from '@/src/maps/sources/draftFeatures';
import type { Measurement } from '@/src/types/measurement';

const NO_MEASUREMENTS: Measurement[] = [];

type DetailMapProps = { measurement: Measurement; formatter: Formatter };

function OutlineMode({ measurement, formatter }: DetailMapProps): null {
  const { fitPoints } = useMapController();
  const color = useAppSelector((state) => resolveColorHex(state.groups, measurement));
  useEffect(() => fitPoints(measurement.points), [fitPoints, measurement.points]);
  useActiveFeatures(
    useMemo(() => buildOutlineFeatures(measurement, formatter, { color }), [measurement, formatter, color]),
  );
  return null;
}

export function DetailMap(props: DetailMapProps): ReactElement {
  return (
    <View style={styles.frame}>
      <MapSurface measurements={NO_MEASUREMENTS}>
        <OutlineMode {...props} />
      </MapSurface>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: '28%' } });
