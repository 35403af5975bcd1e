import type { ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { computePathLengthM } from '@/src/domain/geometry/computePathLengthM';
import { useFormatter } from '@/src/hooks/useFormatter';
import type { Formatter } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';
import type { RingRepair } from '@/src/types/recording';

import { Notice } from '../Notice';

function describeRepair(
  { removedEnding, removedLoops, removedAreaM2 }: RingRepair,
  formatter: Formatter,
): string {
  const sentences = [];
  if (removedEnding.length > 0) {
    sentences.push(
      translate('recording.repairedEnding', {
        length: formatter.formatLength(computePathLengthM(removedEnding)),
      }),
    );
  }
  if (removedLoops.length > 0) {
    sentences.push(
      translate('recording.repairedLoops', {
        count: removedLoops.length,
        area: formatter.formatSmallArea(removedAreaM2),
      }),
    );
  }
  return sentences.join(' ');
}

export function RepairNotice({
  repair,
  isApplied,
}: {
  repair: RingRepair;
  isApplied: boolean;
}): ReactElement {
  const { drafts } = useRuntime();
  const { runCommand } = useCommandRunner();
  const formatter = useFormatter();
  return (
    <Notice
      icon="repair"
      body={isApplied ? describeRepair(repair, formatter) : translate('recording.repairUndone')}
      action={{
        label: translate(isApplied ? 'common.undo' : 'recording.repair'),
        onPress: () => runCommand(() => drafts.setRepairEnabled(!isApplied)),
      }}
    />
  );
}
