import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OFFLINE_BANNER_INSET } from '@/components/map/OfflineBanner';
import { formatCoordinate } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';
import { LIST_KEYBOARD_OPTIONS } from '@/src/keyboard/keyboardPolicy';
import { SIZES, SPACING } from '@/src/styles/tokens';

import { Notice } from '../Notice';
import { OptionRow } from '../OptionRow';
import { DarkSurface } from '../palette';
import type { PlaceSearch } from './usePlaceSearch';

export function SearchResults({
  search: { state, selectPlace, submitQuery },
}: {
  search: PlaceSearch;
}): ReactElement {
  return (
    <DarkSurface style={[styles.panel, state.status === 'failed' && styles.belowBanner]}>
      {state.status === 'searching' && (
        <Notice icon="search" tone="muted" title={translate('map.searching')} />
      )}
      {state.status === 'failed' && (
        <Notice
          icon="warning"
          title={state.message}
          body={translate('map.coordinatesHint')}
          action={{ label: translate('common.tryAgain'), onPress: submitQuery }}
        />
      )}
      {state.status === 'found' && state.places.length === 0 && (
        <Notice
          icon="search"
          tone="muted"
          title={translate('map.noResults')}
          body={translate('map.noResultsHint')}
        />
      )}
      {state.status === 'found' && (
        <ScrollView {...LIST_KEYBOARD_OPTIONS}>
          <View style={styles.list}>
            {state.places.map((place, index) => (
              <OptionRow
                key={index}
                icon="marker"
                title={place.name}
                description={formatCoordinate(place)}
                onPress={() => selectPlace(place)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.panelWidth,
    maxHeight: '65%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // A failed search leaves the Offline banner visible.
  belowBanner: { top: OFFLINE_BANNER_INSET },
  list: { gap: SPACING.xs },
});
