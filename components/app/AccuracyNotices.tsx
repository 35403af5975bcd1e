import type { ReactElement } from 'react';

import { isTooSmallForGps } from '@/src/domain/recording/estimateAreaMarginM2';
import { findGaps } from '@/src/domain/recording/findGaps';
import type { Formatter } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';
import type { Shape } from '@/src/types/geometry';

import { Notice } from './Notice';

type AccuracyNoticesProps = {
  shape: Shape;
  areaM2: number | null;
  marginM2: number | null;
  formatter: Formatter;
};

/** What limits a walked shape's accuracy: its gaps, or else a plot too small for GPS. */
export function AccuracyNotices({
  shape,
  areaM2,
  marginM2,
  formatter,
}: AccuracyNoticesProps): ReactElement | null {
  const gaps = findGaps(shape);
  if (gaps.length > 0) {
    const length = formatter.formatLength(gaps.reduce((totalM, gap) => totalM + gap.lengthM, 0));
    return (
      <Notice
        icon="warning"
        title={translate('recording.gaps', { count: gaps.length, length })}
        body={translate('recording.gapsHint')}
      />
    );
  }
  if (areaM2 === null || marginM2 === null || !isTooSmallForGps(areaM2, marginM2)) return null;
  return (
    <Notice
      icon="warning"
      title={translate('recording.tooSmall')}
      body={translate('recording.tooSmallHint')}
    />
  );
}
