import { useState, type ReactElement } from 'react';

import { PRESET_COLORS } from '@/src/constants/groups';
import { parseColorHex } from '@/src/domain/measurements/groups';
import { translate } from '@/src/i18n/translate';

import { AppButton } from '../AppButton';
import { AppSheet } from '../AppSheet';
import { ColorField } from '../groups/ColorField';
import { SheetFooter } from '../SheetFooter';

/** `onSelect` receives null for the group's color. */
type ColorFormProps = { onSelect: (colorHex: string | null) => void };

function ColorForm({ onSelect }: ColorFormProps): ReactElement {
  const [color, setColor] = useState<string>(PRESET_COLORS.green);
  return (
    <>
      <ColorField value={color} onChange={setColor} />
      <SheetFooter>
        <AppButton isSecondary label={translate('library.useGroupColor')} onPress={() => onSelect(null)} />
        <AppButton
          label={translate('library.applyColor')}
          disabled={!parseColorHex(color)}
          onPress={() => onSelect(color)}
        />
      </SheetFooter>
    </>
  );
}

export function BatchColorSheet({
  onSelect,
  onClose,
}: ColorFormProps & { onClose: () => void }): ReactElement {
  return (
    <AppSheet title={translate('library.colorTitle')} onClose={onClose}>
      <ColorForm onSelect={onSelect} />
    </AppSheet>
  );
}
