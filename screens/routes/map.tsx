import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/app/AppHeader';
import { AppLogo } from '@/components/app/AppLogo';
import { BrowseMode } from '@/components/app/home/BrowseMode';
import { usePlaceSearch } from '@/components/app/home/usePlaceSearch';
import { Screen } from '@/components/app/Screen';
import { SearchField } from '@/components/app/SearchField';
import { MapSurface } from '@/components/map/MapSurface';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { translate } from '@/src/i18n/translate';
import { selectMeasurements } from '@/src/store/selectors';
import { SIZES } from '@/src/styles/tokens';
import type { TabParameters } from '@/src/types/navigation';

export function MapScreen({ route }: BottomTabScreenProps<TabParameters, 'Map'>): ReactElement {
  const measurements = useAppSelector(selectMeasurements);
  const search = usePlaceSearch();
  return (
    <Screen>
      <HeaderBar>
        <AppLogo size={SIZES.touchTarget} />
        <SearchField
          isOnDark
          label={translate('map.searchPlaceholder')}
          value={search.query}
          onChange={search.changeQuery}
          onSubmit={search.submitQuery}
        />
      </HeaderBar>
      <MapSurface isCameraStored measurements={measurements}>
        <BrowseMode measurements={measurements} search={search} fittedId={route.params?.fittedId} />
      </MapSurface>
    </Screen>
  );
}
