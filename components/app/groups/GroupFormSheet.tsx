import { useState, type ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { isGroupNameTaken, parseColorHex, suggestColorHex } from '@/src/domain/measurements/groups';
import { findTextError } from '@/src/domain/measurements/textFields';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { translate } from '@/src/i18n/translate';
import type { Group } from '@/src/types/measurement';

import { AppButton } from '../AppButton';
import { FormSheet, type FormControls } from '../FormSheet';
import { SheetFooter } from '../SheetFooter';
import { describeTextError, TextField } from '../TextField';
import { ColorField } from './ColorField';

/** Without `group` the form creates one. */
type GroupFormProps = { group?: Group; onSaved: (group: Group) => void };

function GroupForm({ group, onSaved, onEdit, onCancel }: GroupFormProps & FormControls): ReactElement {
  const { createGroup, updateGroup } = useRuntime().groups;
  const { runCommand } = useCommandRunner();
  const groups = useAppSelector((state) => state.groups);
  const [fields, setFields] = useState({
    name: group?.name ?? '',
    colorHex: group?.colorHex ?? suggestColorHex(groups),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isNameTaken = isGroupNameTaken(groups, fields.name, group?.id);

  function handleChange(changes: Partial<typeof fields>): void {
    setFields((current) => ({ ...current, ...changes }));
    onEdit();
  }

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (isNameTaken || findTextError('groupName', fields.name) || !parseColorHex(fields.colorHex)) return;
    runCommand(() => onSaved(group ? updateGroup(group.id, fields) : createGroup(fields)));
  }

  return (
    <>
      <TextField
        label={translate('groups.name')}
        placeholder={translate('groups.namePlaceholder')}
        value={fields.name}
        error={
          isSubmitted && isNameTaken
            ? translate('failures.groupNameTaken')
            : describeTextError('groupName', fields.name, isSubmitted)
        }
        enterKeyHint="done"
        onChangeText={(name) => handleChange({ name })}
      />
      <ColorField value={fields.colorHex} onChange={(colorHex) => handleChange({ colorHex })} />
      <SheetFooter>
        <AppButton isSecondary label={translate('common.cancel')} onPress={onCancel} />
        <AppButton label={translate('common.save')} icon="checkmark" onPress={handleSubmit} />
      </SheetFooter>
    </>
  );
}

export function GroupFormSheet({
  onClose,
  ...formProps
}: GroupFormProps & { onClose: () => void }): ReactElement {
  return (
    <FormSheet
      title={translate(formProps.group ? 'groups.edit' : 'groups.create')}
      onClose={onClose}
      renderForm={(controls) => <GroupForm {...formProps} {...controls} />}
    />
  );
}
