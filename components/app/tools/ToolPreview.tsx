import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveFeatures } from '@/components/map/mapHooks';
import { MapPanel } from '@/components/map/MapPanel';
import { measureShape } from '@/src/domain/measurements/measureShape';
import { joinDescriptions } from '@/src/domain/measurements/planEdit';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { buildPreviewFeatures } from '@/src/maps/sources/buildPreviewFeatures';
import { joinFeatureSets } from '@/src/maps/sources/features';
import type { EditResult, EditTool } from '@/src/types/editing';
import type { FeatureSet } from '@/src/types/map';
import type { Measurement } from '@/src/types/measurement';

import { AppButton, ButtonRow } from '../AppButton';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { ReadoutCard, ReadoutCells } from '../Readout';
import { useApplyEdit } from './useApplyEdit';

/** More parts than this are labeled only on the map. */
const MAX_LISTED_PART_COUNT = 5;

/** What the Edit Tools screen passes to each tool. */
export type ToolProps = {
  tool: EditTool;
  measurement: Measurement;
  otherAreas: Measurement[];
  toolbar: ReactNode;
};

type ToolPreviewProps = Pick<ToolProps, 'tool' | 'toolbar'> & {
  sources: Measurement[];
  /** Null until the tool has enough input. */
  result: EditResult | null;
  /** True while `result` is being recomputed for newer input. */
  isPending?: boolean;
  toolFeatures: FeatureSet;
  /** Undefined when there is no input to reset. */
  onReset: (() => void) | undefined;
};

function describeEffect(tool: EditTool, resultCount: number): string {
  if (resultCount > 1) return translate('tools.partsReplace');
  return translate(tool === 'merge' && resultCount === 1 ? 'tools.mergeReplaces' : `tools.hints.${tool}`);
}

/** The map preview, the values before and after, and the confirmation, for every tool. */
export function ToolPreview({
  tool,
  toolbar,
  sources,
  result,
  isPending,
  toolFeatures,
  onReset,
}: ToolPreviewProps): ReactElement {
  const formatter = useFormatter();
  const applyEdit = useApplyEdit();
  const [{ type }] = sources;
  const shapes = useMemo(
    () => (result?.ok ? result.shapes.map((shape) => measureShape({ ...shape, type })) : []),
    [result, type],
  );
  useActiveFeatures(
    useMemo(
      () => joinFeatureSets([buildPreviewFeatures(sources, shapes, formatter), toolFeatures]),
      [sources, shapes, formatter, toolFeatures],
    ),
  );

  const beforeValue =
    sources.length === 1
      ? formatter.formatMainValue(sources[0])
      : formatter.formatArea(sources.reduce((totalM2, source) => totalM2 + (source.areaM2 ?? 0), 0));
  const afterCells = shapes.slice(0, MAX_LISTED_PART_COUNT).map((shape, index) => ({
    label: shapes.length > 1 ? translate('tools.part', { number: index + 1 }) : translate('tools.after'),
    value: formatter.formatMainValue(shape),
  }));

  return (
    <MapPanel>
      {result?.ok === false && (
        <Notice icon="alert-circle" tone="danger" title={translate(`failures.${result.reason}`)} />
      )}
      {result?.ok && joinDescriptions(sources).isTruncated && (
        <Notice icon="warning" title={translate('tools.notesTruncated')} />
      )}
      {toolbar}
      <ReadoutCard>
        <View>
          <AppText role="heading" variant="value">
            {translate(result?.ok ? `tools.previews.${tool}` : `tools.prompts.${tool}`, {
              count: shapes.length,
              sourceCount: sources.length,
            })}
          </AppText>
          <AppText variant="caption" tone="muted">
            {describeEffect(tool, shapes.length)}
          </AppText>
        </View>
        <ReadoutCells
          cells={[
            { label: translate('tools.before'), value: beforeValue },
            ...(result?.ok
              ? afterCells
              : [{ label: translate('tools.after'), value: translate('values.unavailable') }]),
          ]}
        />
        <ButtonRow>
          <AppButton
            isSecondary
            label={translate(tool === 'split' ? 'tools.redraw' : 'tools.reset')}
            disabled={!onReset}
            onPress={() => onReset?.()}
          />
          <AppButton
            label={translate(`tools.confirm.${tool}`)}
            icon="checkmark"
            isLoading={isPending}
            disabled={!result?.ok || isPending}
            onPress={() => applyEdit({ tool, sourceIds: sources.map(({ id }) => id), shapes })}
          />
        </ButtonRow>
      </ReadoutCard>
    </MapPanel>
  );
}
