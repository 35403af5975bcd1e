import { useState, type ReactElement } from 'react';

import { sortGroups } from '@/src/domain/measurements/groups';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { translate } from '@/src/i18n/translate';
import type { Group } from '@/src/types/measurement';

import { TextButton } from '../AppButton';
import { AppSheet } from '../AppSheet';
import { ColorSwatch } from '../badges';
import { OptionRow } from '../OptionRow';
import { GroupFormSheet } from './GroupFormSheet';

type GroupPickerSheetProps = {
  title: string;
  selectedId?: string;
  onSelect: (group: Group) => void;
  onClose: () => void;
};

/** Picks a group or creates one, then closes. */
export function GroupPickerSheet({
  title,
  selectedId,
  onSelect,
  onClose,
}: GroupPickerSheetProps): ReactElement {
  const groups = sortGroups(useAppSelector((state) => state.groups));
  const [isCreating, setIsCreating] = useState(false);

  function handleSelect(group: Group): void {
    onSelect(group);
    onClose();
  }

  if (isCreating) return <GroupFormSheet onSaved={handleSelect} onClose={() => setIsCreating(false)} />;
  return (
    <AppSheet title={title} onClose={onClose}>
      {groups.map((group) => (
        <OptionRow
          key={group.id}
          title={group.name}
          leading={<ColorSwatch colorHex={group.colorHex} size={18} />}
          isSelected={group.id === selectedId}
          onPress={() => handleSelect(group)}
        />
      ))}
      <TextButton label={translate('groups.create')} icon="add" onPress={() => setIsCreating(true)} />
    </AppSheet>
  );
}
