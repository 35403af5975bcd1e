import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/src/hooks/useIsCompact';
import type { Figure } from '@/src/i18n/createFormatter';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { AppText } from './AppText';
import { DarkSurface } from './palette';

/** A longer figure uses the smaller size, so that it fits the narrowest phone. */
const MAX_LARGE_FIGURE_LENGTH = 10;

export function ReadoutCard({ children }: PropsWithChildren): ReactElement {
  return <DarkSurface style={[styles.card, useIsCompact() && styles.compactCard]}>{children}</DarkSurface>;
}

type MainFigureProps = { label: string; figure: Figure };

export function MainFigure({ label, figure: { value, unit, companion } }: MainFigureProps): ReactElement {
  const isSmall = useIsCompact() || value.length > MAX_LARGE_FIGURE_LENGTH;
  return (
    <View>
      <AppText variant="overline" tone="muted">
        {label}
      </AppText>
      <View style={styles.figureRow}>
        <AppText testID="main-figure" variant={isSmall ? 'headline' : 'figure'}>
          {value}
          {unit !== '' && <AppText variant="title">{` ${unit}`}</AppText>}
        </AppText>
        <AppText variant="caption" tone="muted" style={styles.companion}>
          {companion}
        </AppText>
      </View>
    </View>
  );
}

export type ReadoutCell = { label: string; value: string };

export function ReadoutCells({ cells }: { cells: ReadoutCell[] }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.cellsFrame}>
      <View style={styles.cells}>
        {cells.map(({ label, value }) => (
          <View key={label} accessible style={styles.cell}>
            <AppText variant="overline" tone="muted">
              {label}
            </AppText>
            <AppText testID={`cell-${label}`} variant={isCompact ? 'strong' : 'value'}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm + 2,
    backgroundColor: COLORS.ink,
    borderColor: COLORS.dividerOnDark,
    borderWidth: 1,
    borderRadius: RADII.readout,
  },
  compactCard: { padding: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.xs + 2 },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  companion: { marginLeft: 'auto' },
  cellsFrame: {
    paddingTop: SPACING.sm,
    borderTopColor: COLORS.dividerOnDark,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  // The negative margin hides the divider of each row's first cell.
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginLeft: -SPACING.sm - 1 },
  cell: {
    flexGrow: 1,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderLeftColor: COLORS.dividerOnDark,
    borderLeftWidth: 1,
  },
});
