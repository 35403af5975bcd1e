import type { ReactElement } from 'react';

import { AppIcon } from '../AppIcon';

/** The round checkbox of batch mode. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <AppIcon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={isSelected ? 'accent' : 'muted'}
    />
  );
}
