import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { AppHeader, HeaderButton } from '@/components/app/AppHeader';
import { EmptyState } from '@/components/app/EmptyState';
import { useNewMeasurement } from '@/components/app/home/useNewMeasurement';
import { BatchBar } from '@/components/app/library/BatchBar';
import { LibraryControls, type LibraryOptions } from '@/components/app/library/LibraryControls';
import { MeasurementList } from '@/components/app/library/MeasurementList';
import { UnreadableRecordsNotice } from '@/components/app/library/UnreadableRecordsNotice';
import { useBatchSelection } from '@/components/app/library/useBatchSelection';
import { Screen } from '@/components/app/Screen';
import { searchMeasurements } from '@/src/domain/measurements/searchMeasurements';
import { sortMeasurements } from '@/src/domain/measurements/sortMeasurements';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useRunUnlocked } from '@/src/hooks/useEntitlement';
import { translate } from '@/src/i18n/translate';
import { selectMeasurements } from '@/src/store/selectors';

export function LibraryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const runUnlocked = useRunUnlocked();
  const selection = useBatchSelection();
  const { startNewMeasurement, typePicker } = useNewMeasurement();
  const [options, setOptions] = useState<LibraryOptions>({
    query: '',
    layout: 'grouped',
    sortOrder: 'newest',
  });
  const { query, layout, sortOrder } = useDeferredValue(options);
  const measurements = useAppSelector(selectMeasurements);
  const sorted = useMemo(() => sortMeasurements(measurements, sortOrder), [measurements, sortOrder]);
  const matches = useMemo(() => searchMeasurements(sorted, query), [sorted, query]);
  const isEmpty = measurements.length === 0;

  return (
    <Screen>
      {selection.isActive ? (
        <AppHeader
          title={translate('common.tabs.Library')}
          left={
            <HeaderButton
              label={translate(selection.includesAll(matches) ? 'library.selectNone' : 'library.selectAll')}
              onPress={() => selection.toggleMeasurements(matches)}
            />
          }
          right={<HeaderButton label={translate('common.done')} onPress={selection.endSelection} />}
        />
      ) : (
        <AppHeader
          title={translate('common.tabs.Library')}
          left={
            <HeaderButton
              label={translate('groups.title')}
              onPress={() => runUnlocked('groups', () => navigation.navigate('Groups'))}
            />
          }
          right={
            !isEmpty && (
              <HeaderButton
                label={translate('library.select')}
                onPress={() => runUnlocked('batch', selection.startSelection)}
              />
            )
          }
        />
      )}
      <UnreadableRecordsNotice />
      {isEmpty ? (
        <EmptyState
          icon="area"
          title={translate('library.emptyTitle')}
          body={translate('library.emptyBody')}
          action={{ label: translate('map.newTitle'), icon: 'add', onPress: startNewMeasurement }}
        />
      ) : (
        <LibraryControls options={options} onChange={setOptions} />
      )}
      {!isEmpty && matches.length === 0 && (
        <EmptyState
          icon="search"
          title={translate('library.noMatchTitle')}
          body={translate('library.noMatchBody', { query: query.trim() })}
          action={{
            label: translate('library.showAll'),
            onPress: () => setOptions({ ...options, query: '' }),
          }}
        />
      )}
      {matches.length > 0 && (
        <MeasurementList
          key={`${layout} ${sortOrder}`}
          measurements={matches}
          isGrouped={layout === 'grouped'}
          selection={selection}
        />
      )}
      {selection.isActive && (
        <BatchBar
          selected={matches.filter((measurement) => selection.includesAll([measurement]))}
          onDone={selection.endSelection}
        />
      )}
      {typePicker}
    </Screen>
  );
}
