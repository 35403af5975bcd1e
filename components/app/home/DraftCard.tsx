import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useInitialFit } from '@/components/map/mapHooks';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { MIN_POINT_COUNTS } from '@/src/constants/limits';
import { computeLiveValues, resolveDraft, type DraftView } from '@/src/domain/recording/draftView';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatDuration } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS } from '@/src/styles/tokens';

import { AppButton, ButtonRow, TextButton } from '../AppButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ReadoutCard } from '../Readout';
import { useConfirmDiscardDraft } from '../recording/useDraftDialogs';
import { formatShapeFigure } from '../shapeReadout';
import { ShapeThumbnail } from '../ShapeThumbnail';
import { Touchable } from '../Touchable';

/** Offers a draft that was kept, or recovered after a kill. */
export function DraftCard({ draft }: { draft: DraftView }): ReactElement {
  const { recording } = useRuntime();
  const { runCommand } = useCommandRunner();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const confirmDiscardDraft = useConfirmDiscardDraft();
  const { shape } = resolveDraft(draft);
  const { value, unit } = useMemo(
    () => formatShapeFigure(shape, computeLiveValues(draft), formatter),
    [shape, draft, formatter],
  );
  const isWalk = draft.status !== 'idle';
  const facts = [
    `${value} ${unit}`.trim(),
    translate('recording.pointCount', { count: shape.points.length }),
  ];
  if (isWalk)
    facts.push(translate('recording.recordedTime', { duration: formatDuration(recording.getElapsedMs()) }));
  useInitialFit(shape.points);

  const openDraft = (isSaving = false): void => navigation.navigate('Measure', { isSaving });

  async function resumeDraft(): Promise<void> {
    openDraft();
    if (draft.status === 'paused') await recording.startRecording();
  }

  function finishDraft(): void {
    if (isWalk) recording.finishRecording();
    openDraft(shape.points.length >= MIN_POINT_COUNTS[shape.type]);
  }

  return (
    <ReadoutCard>
      <Touchable
        accessibilityHint={translate('recording.openDraft')}
        style={commonStyles.row}
        onPress={() => openDraft()}
      >
        <ShapeThumbnail shape={shape} colorHex={COLORS.draft} />
        <View style={commonStyles.fill}>
          <AppText variant="value">
            {translate(`recording.draftTitles.${isWalk ? 'walked' : 'drawn'}`)}
          </AppText>
          <AppText variant="caption">{facts.join(' · ')}</AppText>
          <AppText variant="caption" tone="muted">
            {formatter.formatDateTime(draft.track?.point.capturedAt ?? draft.updatedAt)}
          </AppText>
        </View>
        <AppIcon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      <ButtonRow>
        <TextButton label={translate('common.discard')} tone="danger" onPress={() => confirmDiscardDraft()} />
        <AppButton
          isSecondary
          label={translate('recording.resume')}
          onPress={() => runCommand(resumeDraft)}
        />
        <AppButton label={translate('recording.finish')} onPress={() => runCommand(finishDraft)} />
      </ButtonRow>
    </ReadoutCard>
  );
}
