import type { ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useDeviceQuery } from '@/src/hooks/useDeviceQuery';
import { useLocationAccess } from '@/src/hooks/useLocationAccess';
import { translate } from '@/src/i18n/translate';

import { Card, CardRow } from '../Card';

/** Each row shows the prompt when the system has not asked yet, and opens the system settings otherwise. */
export function PermissionsCard(): ReactElement {
  const {
    location,
    services: { device, photoLibrary },
  } = useRuntime();
  const { runCommand } = useCommandRunner();
  const locationAccess = useLocationAccess();
  const [photoAccess, refreshPhotoAccess] = useDeviceQuery(photoLibrary.getAccess);
  useDeviceQuery(location.refreshAccess);

  const changePhotoAccess = (): Promise<void> =>
    photoAccess === 'undetermined'
      ? photoLibrary.requestAccess().then(refreshPhotoAccess)
      : device.openSettings('app');

  return (
    <Card title={translate('settings.permissions')}>
      <CardRow
        label={translate('settings.locationPermission')}
        icon="location-outline"
        value={locationAccess ? translate(`settings.locationAccess.${locationAccess}`) : undefined}
        onPress={() =>
          runCommand(locationAccess === 'undetermined' ? location.requestAccess : location.openAccessSettings)
        }
      />
      <CardRow
        label={translate('settings.photoPermission')}
        icon="images-outline"
        value={photoAccess ? translate(`settings.photoAccess.${photoAccess}`) : undefined}
        onPress={() => runCommand(changePhotoAccess)}
      />
    </Card>
  );
}
