import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import appIcon from '@/assets/icon.png';
import { translate } from '@/src/i18n/translate';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      accessibilityLabel={translate('common.appName')}
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}
