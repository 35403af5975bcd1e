import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useActiveFeatures, useMapController, useMapTap } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { MapStyleSheet } from '@/components/map/MapStyleSheet';
import { useLocateUser } from '@/components/map/useLocateUser';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { resolveDraft } from '@/src/domain/recording/draftView';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useObservable } from '@/src/hooks/useObservable';
import { translate } from '@/src/i18n/translate';
import { findMeasurementAt } from '@/src/maps/drawing/hitTests';
import { buildOutlineFeatures } from '@/src/maps/sources/draftFeatures';
import { buildPinFeatures, joinFeatureSets, NO_FEATURES } from '@/src/maps/sources/features';
import { COLORS } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { Notice } from '../Notice';
import { Toolbar, ToolbarButton, ToolbarMainButton } from '../Toolbar';
import { DraftCard } from './DraftCard';
import { SearchResults } from './SearchResults';
import { useNewMeasurement } from './useNewMeasurement';
import type { PlaceSearch } from './usePlaceSearch';

const SEARCH_RESULT_ZOOM = 15.5;
const FITTED_ZOOM_OFFSET = -0.3;

type BrowseModeProps = { measurements: Measurement[]; search: PlaceSearch; fittedId: string | undefined };

/** The Map tab's mode: a tap opens a measurement, and a pending draft is shown and offered. */
export function BrowseMode({ measurements, search, fittedId }: BrowseModeProps): ReactElement {
  const { drafts, store } = useRuntime();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const { centerCamera, fitPoints, releaseCamera } = useMapController();
  const draft = useObservable(drafts.view, (view) => (view?.track && isFocused ? view : null));
  const styleName = translate(`map.styles.${useAppSelector((state) => state.settings.mapStyle)}`);
  const [isChoosingStyle, setIsChoosingStyle] = useState(false);
  const locateUser = useLocateUser('once');
  const place = search.state.status === 'selected' ? search.state.place : null;
  const { startNewMeasurement, typePicker } = useNewMeasurement(place);

  useEffect(() => {
    const measurement = fittedId === undefined ? undefined : store.getState().measurements[fittedId];
    if (measurement) fitPoints(measurement.points, FITTED_ZOOM_OFFSET);
  }, [fittedId, fitPoints, store]);
  useEffect(() => {
    if (!place) return;
    releaseCamera();
    centerCamera(place, SEARCH_RESULT_ZOOM);
  }, [place, centerCamera, releaseCamera]);
  useActiveFeatures(
    useMemo(
      () =>
        joinFeatureSets([
          draft
            ? buildOutlineFeatures(resolveDraft(draft).shape, formatter, {
                isWalk: draft.status === 'paused',
              })
            : NO_FEATURES,
          place ? buildPinFeatures(place, COLORS.ink, place.name) : NO_FEATURES,
        ]),
      [draft, place, formatter],
    ),
  );
  useMapTap((coordinate, zoom) => {
    Keyboard.dismiss();
    if (!place && search.state.status !== 'idle') return search.closeResults();
    const measurement = findMeasurementAt(measurements, coordinate, zoom);
    if (measurement) navigation.navigate('Detail', { measurementId: measurement.id });
  });

  return (
    <>
      <MapPanel>
        {draft && <DraftCard draft={draft} />}
        {!draft && measurements.length === 0 && (
          <Notice
            icon="walk"
            tone="accent"
            title={translate('map.welcomeTitle')}
            body={translate('map.welcomeBody')}
          />
        )}
        <Toolbar>
          <ToolbarButton
            label={styleName}
            aria-label={translate('map.currentStyle', { style: styleName })}
            icon="layers-outline"
            onPress={() => setIsChoosingStyle(true)}
          />
          <ToolbarMainButton label={translate('map.new')} icon="add" onPress={startNewMeasurement} />
          <ToolbarButton label={translate('map.locate')} icon="crosshairs" onPress={locateUser} />
        </Toolbar>
      </MapPanel>
      <SearchResults search={search} />
      {isChoosingStyle && <MapStyleSheet onClose={() => setIsChoosingStyle(false)} />}
      {typePicker}
    </>
  );
}
