import { DEFAULT_GROUP_ID, PRESET_COLORS } from '@/src/constants/groups';
import { translate } from '@/src/i18n/translate';
import type { StoredState } from '@/src/types/state';

/** A fresh install. */
export function createInitialState(): StoredState {
  return {
    measurements: {},
    groups: {
      [DEFAULT_GROUP_ID]: {
        id: DEFAULT_GROUP_ID,
        name: translate('groups.defaultName'),
        colorHex: PRESET_COLORS.blue,
        isPreset: true,
        isDefault: true,
        sortIndex: 0,
      },
    },
    photos: {},
    settings: { unitSystem: 'metric', areaUnit: 'ha', lengthUnit: 'm', mapStyle: 'field' },
    entitlement: {
      state: 'free',
      productId: null,
      expiresAt: null,
      lastCheckedAt: new Date(0).toISOString(),
    },
    draft: null,
    draftDetails: null,
    lastCamera: null,
  };
}
