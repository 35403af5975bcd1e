import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsLocked, useRunUnlocked } from '@/src/hooks/useEntitlement';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { LockMark } from '../badges';
import { ExportSheet } from '../library/ExportSheet';
import { useConfirmDelete } from '../library/useConfirmDelete';
import type { Tone } from '../palette';
import { Touchable } from '../Touchable';

type ActionTileProps = {
  label: string;
  icon: IconName;
  tone?: Tone;
  isLocked?: boolean;
  onPress: () => void;
};

function ActionTile({ label, icon, tone = 'accent', isLocked, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable
      accessibilityHint={isLocked ? translate('common.premium') : undefined}
      style={[commonStyles.card, commonStyles.centered, styles.tile]}
      onPress={onPress}
    >
      <AppIcon name={icon} tone={tone} />
      <AppText variant="label" style={commonStyles.centeredText}>
        {label}
      </AppText>
      {isLocked && <LockMark />}
    </Touchable>
  );
}

export function ActionTiles({ measurement }: { measurement: Measurement }): ReactElement {
  const navigation = useAppNavigation();
  const runUnlocked = useRunUnlocked();
  const confirmDelete = useConfirmDelete();
  const areToolsLocked = useIsLocked('editTools');
  const [isExporting, setIsExporting] = useState(false);
  const parameters = { measurementId: measurement.id };
  return (
    <View style={styles.row}>
      <ActionTile
        label={translate('drawing.editTitle')}
        icon="editPoints"
        onPress={() => navigation.navigate('EditPoints', parameters)}
      />
      <ActionTile
        label={translate('detail.editTools')}
        icon="splitTool"
        isLocked={areToolsLocked}
        onPress={() => runUnlocked('editTools', () => navigation.navigate('EditTools', parameters))}
      />
      <ActionTile
        label={translate('exporting.action')}
        icon="share-outline"
        onPress={() => setIsExporting(true)}
      />
      <ActionTile
        label={translate('common.delete')}
        icon="trash-outline"
        tone="danger"
        onPress={() => confirmDelete([measurement])}
      />
      {isExporting && <ExportSheet measurements={[measurement]} onClose={() => setIsExporting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, minHeight: 64, gap: SPACING.xs, paddingVertical: SPACING.sm },
});
