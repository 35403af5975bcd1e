import { useMemo, useState, type ComponentType, type ReactElement } from 'react';

import { useInitialFit } from '@/components/map/mapHooks';
import { translate } from '@/src/i18n/translate';
import type { EditTool } from '@/src/types/editing';
import type { Measurement } from '@/src/types/measurement';

import { Notice } from '../Notice';
import { Toolbar, ToolbarButton } from '../Toolbar';
import { MergeTool } from './MergeTool';
import { PlacementTool } from './PlacementTool';
import { SplitTool } from './SplitTool';
import type { ToolProps } from './ToolPreview';
import { TrimTool } from './TrimTool';

const TOOL_COMPONENTS: Record<EditTool, ComponentType<ToolProps>> = {
  copy: PlacementTool,
  move: PlacementTool,
  trim: TrimTool,
  split: SplitTool,
  merge: MergeTool,
};
const PLACEMENT_TOOLS: EditTool[] = ['copy', 'move'];
const AREA_TOOLS: EditTool[] = [...PLACEMENT_TOOLS, 'trim', 'split', 'merge'];

/** Shows the shape's neighbors too. */
const ZOOM_OFFSET = -0.5;

export function ToolsMode({
  measurement,
  otherMeasurements,
}: {
  measurement: Measurement;
  otherMeasurements: Measurement[];
}): ReactElement {
  const [activeTool, setActiveTool] = useState<EditTool>('copy');
  const otherAreas = useMemo(
    () => otherMeasurements.filter(({ type }) => type === 'area'),
    [otherMeasurements],
  );
  const isOtherAreaMissing = (activeTool === 'trim' || activeTool === 'merge') && otherAreas.length === 0;
  const Tool = TOOL_COMPONENTS[activeTool];
  useInitialFit(measurement.points, ZOOM_OFFSET);

  const toolbar = (
    <>
      {isOtherAreaMissing && (
        <Notice icon="information-circle" tone="accent" body={translate('tools.needsOtherArea')} />
      )}
      <Toolbar>
        {(measurement.type === 'area' ? AREA_TOOLS : PLACEMENT_TOOLS).map((tool) => (
          <ToolbarButton
            key={tool}
            role="radio"
            aria-checked={tool === activeTool}
            label={translate(`tools.names.${tool}`)}
            icon={`${tool}Tool`}
            isActive={tool === activeTool}
            onPress={() => setActiveTool(tool)}
          />
        ))}
      </Toolbar>
    </>
  );
  return (
    <Tool
      key={`${activeTool} ${measurement.updatedAt}`}
      tool={activeTool}
      measurement={measurement}
      otherAreas={otherAreas}
      toolbar={toolbar}
    />
  );
}
