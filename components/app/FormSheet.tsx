import { useState, type ReactElement, type ReactNode } from 'react';

import { useConfirmDiscardChanges } from '@/src/hooks/useConfirmDiscardChanges';

import { AppSheet } from './AppSheet';

export type FormControls = { onEdit: () => void; onCancel: () => void };

type FormSheetProps = {
  title: string;
  onClose: () => void;
  renderForm: (controls: FormControls) => ReactNode;
};

/** A sheet that asks before it drops what the user typed. */
export function FormSheet({ title, onClose, renderForm }: FormSheetProps): ReactElement {
  const confirmDiscardChanges = useConfirmDiscardChanges();
  const [isEdited, setIsEdited] = useState(false);
  const handleCancel = (): void => (isEdited ? confirmDiscardChanges(onClose) : onClose());
  return (
    <AppSheet title={title} isSwipeDisabled={isEdited} onClose={handleCancel}>
      {renderForm({ onEdit: () => setIsEdited(true), onCancel: handleCancel })}
    </AppSheet>
  );
}
