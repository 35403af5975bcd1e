import { memo, type ReactElement } from 'react';

import { computeDisplayedValues } from '@/src/domain/measurements/measureShape';
import { resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { estimateAreaMarginM2 } from '@/src/domain/recording/estimateAreaMarginM2';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import type { ShapeDefect } from '@/src/types/geometry';

import { AccuracyNotices } from '../AccuracyNotices';
import { DefectNotice } from '../drawing/DefectNotice';
import { Notice } from '../Notice';
import { MainFigure } from '../Readout';
import { formatShapeFigure } from '../shapeReadout';
import { RepairNotice } from './RepairNotice';

type DraftSummaryProps = {
  draft: DraftView;
  defect: ShapeDefect | null;
  onShorten: () => void;
  onEditPoints: () => void;
};

/** The value that Save would store, and everything the user should know about it first. */
export const DraftSummary = memo(function DraftSummary({
  draft,
  defect,
  onShorten,
  onEditPoints,
}: DraftSummaryProps): ReactElement {
  const formatter = useFormatter();
  const { shape, repair } = resolveDraft(draft);
  const values = computeDisplayedValues(shape, defect);
  const marginM2 = values.areaM2 === null ? null : estimateAreaMarginM2(shape);
  const figure = formatShapeFigure(shape, values, formatter);
  const companion =
    marginM2 === null
      ? figure.companion
      : translate('values.estimatedMargin', { value: formatter.formatArea(marginM2) });
  const hasWalkedOn =
    draft.status === 'finished' && Boolean(draft.track?.lapEnd && shape.points.at(0)?.isAfterGap);
  return (
    <>
      <MainFigure label={translate(`values.${shape.type}`)} figure={{ ...figure, companion }} />
      {hasWalkedOn && (
        <Notice
          icon="warning"
          title={translate('recording.walkedOn')}
          action={{ label: translate('recording.shorten'), onPress: onShorten }}
        />
      )}
      {defect && (
        <DefectNotice
          defect={defect}
          action={{ label: translate('drawing.editTitle'), onPress: onEditPoints }}
        />
      )}
      {repair && <RepairNotice repair={repair} isApplied={draft.isRepairEnabled} />}
      <AccuracyNotices shape={shape} areaM2={values.areaM2} marginM2={marginM2} formatter={formatter} />
    </>
  );
});
