import { useState, type ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { resolveGroup } from '@/src/domain/measurements/groups';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useIsLocked, useRunUnlocked } from '@/src/hooks/useEntitlement';
import { translate } from '@/src/i18n/translate';
import type { Measurement } from '@/src/types/measurement';

import { AppText } from '../AppText';
import { ColorSwatch } from '../badges';
import { Card, CardRow, cardStyles } from '../Card';
import { CollapsibleText } from './CollapsibleText';
import { GroupField } from '../groups/GroupField';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';

/** A longer name may not fit the header, so the card shows it whole. */
const MAX_HEADER_NAME_LENGTH = 16;

/** The group and the notes. */
export function NotesCard({
  measurement,
  onEdit,
}: {
  measurement: Measurement;
  onEdit: () => void;
}): ReactElement {
  const { updateDetails } = useRuntime().measurements;
  const { runCommand } = useCommandRunner();
  const runUnlocked = useRunUnlocked();
  const areGroupsLocked = useIsLocked('groups');
  const { id, name, description, groupId, colorHex } = measurement;
  const group = useAppSelector((state) => resolveGroup(state.groups, groupId));
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  return (
    <>
      <Card>
        {name.length > MAX_HEADER_NAME_LENGTH && (
          <AppText selectable variant="value" style={cardStyles.section}>
            {name}
          </AppText>
        )}
        <GroupField
          group={group}
          isLocked={areGroupsLocked}
          style={cardStyles.section}
          onPress={() => runUnlocked('groups', () => setIsPickingGroup(true))}
        />
        {colorHex !== null && (
          <CardRow
            label={translate('detail.ownColor')}
            trailing={<ColorSwatch colorHex={colorHex} size={18} />}
          />
        )}
        {description === '' ? (
          <CardRow label={translate('detail.addNotes')} icon="create-outline" onPress={onEdit} />
        ) : (
          <CollapsibleText text={description} />
        )}
      </Card>
      {isPickingGroup && (
        <GroupPickerSheet
          title={translate('saving.group')}
          selectedId={group.id}
          onSelect={(selectedGroup) => runCommand(() => updateDetails(id, { groupId: selectedGroup.id }))}
          onClose={() => setIsPickingGroup(false)}
        />
      )}
    </>
  );
}
