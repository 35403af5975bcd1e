import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SORT_ORDERS, type SortOrder } from '@/src/domain/measurements/sortMeasurements';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';

import { TextButton } from '../AppButton';
import { AppSheet } from '../AppSheet';
import { OptionRow } from '../OptionRow';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';

const LAYOUTS = ['grouped', 'flat'] as const;

export type LibraryOptions = { query: string; layout: (typeof LAYOUTS)[number]; sortOrder: SortOrder };

type LibraryControlsProps = { options: LibraryOptions; onChange: (options: LibraryOptions) => void };

export function LibraryControls({ options, onChange }: LibraryControlsProps): ReactElement {
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const orderName = translate(`library.sortOrders.${options.sortOrder}`);
  return (
    <View style={[commonStyles.page, styles.controls]}>
      <SearchField
        label={translate('library.searchPlaceholder')}
        value={options.query}
        onChange={(query) => onChange({ ...options, query })}
      />
      <View style={[commonStyles.row, styles.optionRow]}>
        <View style={styles.layoutControl}>
          <SegmentedControl
            label={translate('library.layout')}
            options={LAYOUTS}
            value={options.layout}
            getOptionLabel={(layout) => translate(`library.layouts.${layout}`)}
            onChange={(layout) => onChange({ ...options, layout })}
          />
        </View>
        <TextButton
          label={orderName}
          aria-label={translate('library.currentSort', { order: orderName })}
          icon="swap-vertical"
          onPress={() => setIsChoosingOrder(true)}
        />
      </View>
      {isChoosingOrder && (
        <AppSheet title={translate('library.sortTitle')} onClose={() => setIsChoosingOrder(false)}>
          {SORT_ORDERS.map((sortOrder) => (
            <OptionRow
              key={sortOrder}
              title={translate(`library.sortOrders.${sortOrder}`)}
              isSelected={sortOrder === options.sortOrder}
              onPress={() => {
                onChange({ ...options, sortOrder });
                setIsChoosingOrder(false);
              }}
            />
          ))}
        </AppSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.sm },
  optionRow: { justifyContent: 'space-between' },
  layoutControl: { minWidth: 156 },
});
