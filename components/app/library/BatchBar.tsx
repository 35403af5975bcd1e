import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { UndoCommand } from '@/services/commandContext';
import { useHardwareBack } from '@/src/hooks/useHardwareBack';
import { describeSubject } from '@/src/i18n/describeMeasurements';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, SIZES, SPACING } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { AppText } from '../AppText';
import { BottomPanel } from '../BottomPanel';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';
import { DarkSurface } from '../palette';
import { ToolbarButton } from '../Toolbar';
import { BatchColorSheet } from './BatchColorSheet';
import { ExportSheet } from './ExportSheet';
import { useConfirmDelete } from './useConfirmDelete';

/** The count and the actions of batch mode. */
export function BatchBar({
  selected,
  onDone,
}: {
  selected: Measurement[];
  onDone: () => void;
}): ReactElement {
  const { moveToGroup, changeColor } = useRuntime().measurements;
  const { runCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const confirmDelete = useConfirmDelete();
  const [sheet, setSheet] = useState<'move' | 'color' | 'export' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const ids = selected.map(({ id }) => id);
  const subject = describeSubject(selected);
  const buttonProps = { disabled: ids.length === 0, style: commonStyles.fill };
  useHardwareBack(onDone);

  function runBatchCommand(message: string, command: () => UndoCommand): void {
    runCommand(() => {
      showMessage(message, command());
      onDone();
    });
  }

  return (
    <DarkSurface style={styles.bar}>
      <BottomPanel style={styles.content}>
        <AppText
          aria-live="polite"
          variant={ids.length > 0 ? 'strong' : 'caption'}
          style={[commonStyles.centeredText, styles.count]}
        >
          {ids.length > 0
            ? translate('library.selectedCount', { count: ids.length })
            : translate('library.selectHint')}
        </AppText>
        <View style={commonStyles.row}>
          <ToolbarButton
            {...buttonProps}
            label={translate('library.move')}
            icon="folder-open-outline"
            onPress={() => setSheet('move')}
          />
          <ToolbarButton
            {...buttonProps}
            label={translate('library.color')}
            icon="color-palette-outline"
            onPress={() => setSheet('color')}
          />
          <ToolbarButton
            {...buttonProps}
            label={translate('exporting.action')}
            icon="share-outline"
            onPress={() => setSheet('export')}
          />
          <ToolbarButton
            {...buttonProps}
            label={translate('common.delete')}
            icon="trash-outline"
            onPress={() => confirmDelete(selected, onDone)}
          />
        </View>
      </BottomPanel>
      {sheet === 'move' && (
        <GroupPickerSheet
          title={translate('library.moveTitle')}
          onSelect={({ id, name }) =>
            runBatchCommand(translate('library.moved', { subject, group: name }), () => moveToGroup(ids, id))
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'color' && (
        <BatchColorSheet
          onSelect={(colorHex) =>
            runBatchCommand(translate('library.recolored', { subject }), () => changeColor(ids, colorHex))
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'export' && <ExportSheet measurements={selected} onClose={closeSheet} />}
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.ink, borderTopColor: COLORS.accent, borderTopWidth: 3 },
  content: {
    width: '100%',
    maxWidth: SIZES.panelWidth,
    alignSelf: 'center',
    padding: SPACING.sm,
    gap: SPACING.xs,
  },
  count: { lineHeight: 20 },
});
