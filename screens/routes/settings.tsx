import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppHeader } from '@/components/app/AppHeader';
import { AppText } from '@/components/app/AppText';
import { Card, cardStyles } from '@/components/app/Card';
import { Screen, ScrollPage } from '@/components/app/Screen';
import { SegmentedField } from '@/components/app/SegmentedControl';
import { PermissionsCard } from '@/components/app/settings/PermissionsCard';
import { SubscriptionCard } from '@/components/app/settings/SubscriptionCard';
import { UnitFields } from '@/components/app/UnitFields';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useSettings } from '@/src/hooks/useSettings';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';
import { MAP_STYLES, UNIT_SYSTEMS } from '@/src/types/settings';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useRuntime().services.device;
  const [settings, updateSettings] = useSettings();
  return (
    <Screen>
      <AppHeader title={translate('common.tabs.Settings')} />
      <ScrollPage>
        <Card title={translate('settings.display')}>
          <View style={[cardStyles.section, styles.unitsSection]}>
            <SegmentedField
              label={translate('settings.unitSystem')}
              options={UNIT_SYSTEMS}
              value={settings.unitSystem}
              getOptionLabel={(unitSystem) => translate(`settings.unitSystems.${unitSystem}`)}
              onChange={(unitSystem) => updateSettings({ unitSystem })}
            />
            <UnitFields units={settings} onChange={updateSettings} />
            <SegmentedField
              label={translate('settings.mapStyle')}
              options={MAP_STYLES}
              value={settings.mapStyle}
              getOptionLabel={(mapStyle) => translate(`map.styles.${mapStyle}`)}
              onChange={(mapStyle) => updateSettings({ mapStyle })}
            />
          </View>
        </Card>
        <SubscriptionCard />
        <PermissionsCard />
        <View style={commonStyles.centered}>
          <AppText variant="strong" tone="muted">
            {translate('settings.version', { version: appVersion })}
          </AppText>
          <AppText variant="caption" tone="muted" style={commonStyles.centeredText}>
            {translate('settings.privacy')}
          </AppText>
        </View>
      </ScrollPage>
    </Screen>
  );
}

// Six touch targets must fit in one row on the narrowest phone.
const styles = StyleSheet.create({ unitsSection: { paddingHorizontal: SPACING.sm + 2 } });
