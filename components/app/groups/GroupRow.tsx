import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import type { GroupSection } from '@/src/domain/measurements/groupMeasurements';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ColorSwatch } from '../badges';
import { Touchable } from '../Touchable';

export function GroupRow({
  section: { group, measurements },
  onEdit,
}: {
  section: GroupSection;
  onEdit: () => void;
}): ReactElement {
  const { groups } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showDialog, showMessage } = useFeedback();
  const defaultGroupName = useAppSelector((state) => state.groups[DEFAULT_GROUP_ID].name);
  const { id, name } = group;
  const countText = translate('common.measurementCount', { count: measurements.length });

  function confirmDelete(): void {
    const deleteGroup = (): void =>
      showMessage(translate('groups.deleted', { name }), groups.deleteGroup(id));
    showDialog({
      title: translate('groups.deleteTitle', { name }),
      body: translate('groups.deleteBody', { count: measurements.length, group: defaultGroupName }),
      actions: [
        { label: translate('common.delete'), isDestructive: true, onPress: () => runCommand(deleteGroup) },
      ],
    });
  }

  return (
    <View style={[commonStyles.card, styles.card]}>
      <Touchable
        accessibilityHint={translate('groups.edit')}
        style={[commonStyles.row, styles.summary]}
        onPress={onEdit}
      >
        <ColorSwatch colorHex={group.colorHex} size={32} />
        <View style={commonStyles.fill}>
          <AppText variant="value" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {group.isDefault ? `${translate('groups.default')} · ${countText}` : countText}
          </AppText>
        </View>
        <AppIcon name="create-outline" size={20} tone="accent" />
      </Touchable>
      {!group.isDefault && (
        <Touchable
          aria-label={translate('groups.deleteNamed', { name })}
          style={commonStyles.centered}
          onPress={confirmDelete}
        >
          <AppIcon name="trash-outline" size={20} tone="danger" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  summary: { flex: 1, gap: SPACING.md, padding: SPACING.md },
});
