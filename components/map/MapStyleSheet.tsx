import type { ReactElement } from 'react';

import { AppSheet } from '@/components/app/AppSheet';
import { OptionRow } from '@/components/app/OptionRow';
import { useSettings } from '@/src/hooks/useSettings';
import { translate } from '@/src/i18n/translate';
import { MAP_STYLES } from '@/src/types/settings';

export function MapStyleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [settings, updateSettings] = useSettings();
  return (
    <AppSheet title={translate('map.style')} onClose={onClose}>
      {MAP_STYLES.map((mapStyle) => (
        <OptionRow
          key={mapStyle}
          icon={mapStyle}
          title={translate(`map.styles.${mapStyle}`)}
          description={translate(`map.styleDescriptions.${mapStyle}`)}
          isSelected={mapStyle === settings.mapStyle}
          onPress={() => {
            updateSettings({ mapStyle });
            onClose();
          }}
        />
      ))}
    </AppSheet>
  );
}
