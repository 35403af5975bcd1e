import type { ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { translate } from '@/src/i18n/translate';
import type { Measurement } from '@/src/types/measurement';

import { FormSheet } from '../FormSheet';
import { DetailsForm, type DetailsText } from '../saving/DetailsForm';

export function EditDetailsSheet({
  measurement,
  onClose,
}: {
  measurement: Measurement;
  onClose: () => void;
}): ReactElement {
  const { updateDetails } = useRuntime().measurements;
  const { runCommand } = useCommandRunner();

  function saveDetails(text: DetailsText): void {
    updateDetails(measurement.id, text);
    onClose();
  }

  return (
    <FormSheet
      title={translate('detail.editDetails')}
      onClose={onClose}
      renderForm={({ onEdit, onCancel }) => (
        <DetailsForm
          type={measurement.type}
          initialText={measurement}
          secondaryAction={{ label: translate('common.cancel'), onPress: onCancel }}
          onChange={onEdit}
          onSubmit={(text) => runCommand(() => saveDetails(text))}
        />
      )}
    />
  );
}
