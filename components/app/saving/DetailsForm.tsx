import { useState, type ReactElement, type ReactNode } from 'react';

import { findTextError } from '@/src/domain/measurements/textFields';
import { translate } from '@/src/i18n/translate';
import type { MeasurementType } from '@/src/types/geometry';
import type { MeasurementDetails } from '@/src/types/measurement';

import { AppButton } from '../AppButton';
import { SheetFooter } from '../SheetFooter';
import { describeTextError, TextField } from '../TextField';

export type DetailsText = Pick<MeasurementDetails, 'name' | 'description'>;

type DetailsFormProps = {
  type: MeasurementType;
  initialText: DetailsText;
  groupField?: ReactNode;
  secondaryAction: { label: string; disabled?: boolean; onPress: () => void };
  onChange: (text: DetailsText) => void;
  /** Called only with valid text. */
  onSubmit: (text: DetailsText) => void;
};

/** The name and description of a measurement, with Save. */
export function DetailsForm({
  type,
  initialText,
  groupField,
  secondaryAction,
  onChange,
  onSubmit,
}: DetailsFormProps): ReactElement {
  const [text, setText] = useState<DetailsText>({
    name: initialText.name,
    description: initialText.description,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleChange(nextText: DetailsText): void {
    setText(nextText);
    onChange(nextText);
  }

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (!findTextError('name', text.name) && !findTextError('description', text.description)) onSubmit(text);
  }

  return (
    <>
      <TextField
        label={translate('saving.name')}
        placeholder={translate(`saving.namePlaceholders.${type}`)}
        value={text.name}
        error={describeTextError('name', text.name, isSubmitted)}
        enterKeyHint="done"
        onChangeText={(name) => handleChange({ ...text, name })}
      />
      {groupField}
      <TextField
        multiline
        label={translate('saving.description')}
        placeholder={translate('saving.descriptionPlaceholder')}
        value={text.description}
        error={describeTextError('description', text.description, isSubmitted)}
        onChangeText={(description) => handleChange({ ...text, description })}
      />
      <SheetFooter>
        <AppButton isSecondary {...secondaryAction} />
        <AppButton label={translate('common.save')} icon="checkmark" onPress={handleSubmit} />
      </SheetFooter>
    </>
  );
}
