import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { FREE_MEASUREMENT_LIMIT } from '@/src/constants/limits';
import { isPremiumState } from '@/src/domain/entitlement/accessRule';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useEntitlementState } from '@/src/hooks/useEntitlement';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { selectMeasurementCount } from '@/src/store/selectors';

import { AppText } from '../AppText';
import { Card, CardRow, cardStyles } from '../Card';

export function SubscriptionCard(): ReactElement {
  const { entitlement } = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { productId, expiresAt, lastCheckedAt } = useAppSelector((storedState) => storedState.entitlement);
  const count = useAppSelector(selectMeasurementCount);
  const state = useEntitlementState();
  const [isRestoring, setIsRestoring] = useState(false);
  const isPremium = isPremiumState(state);

  const lines = [];
  if (!isPremium) {
    lines.push(
      translate(count > FREE_MEASUREMENT_LIMIT ? 'settings.overLimitUsage' : 'settings.freeUsage', {
        count,
        limit: FREE_MEASUREMENT_LIMIT,
      }),
    );
  } else if (productId && expiresAt) {
    lines.push(
      translate('settings.validUntil', {
        product: translate(`paywall.products.${productId}`),
        date: formatter.formatDate(expiresAt),
      }),
    );
  }
  if (state !== 'free')
    lines.push(translate('settings.lastChecked', { date: formatter.formatDate(lastCheckedAt) }));

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    await entitlement.restorePurchases().finally(() => setIsRestoring(false));
    showMessage(translate('paywall.unlocked'));
  }

  return (
    <Card title={translate('settings.subscription')}>
      <View style={cardStyles.section}>
        <View>
          <AppText variant="value">{translate(`settings.plans.${state}`)}</AppText>
          <AppText variant="caption" tone="muted">
            {lines.join('\n')}
          </AppText>
        </View>
      </View>
      {!isPremium && (
        <CardRow
          label={translate('settings.upgrade')}
          icon="premium"
          onPress={() => navigation.navigate('Paywall', { action: 'upgrade' })}
        />
      )}
      <CardRow
        label={translate('paywall.restore')}
        icon="refresh"
        disabled={isRestoring}
        trailing={isRestoring ? <ActivityIndicator aria-hidden size={18} /> : undefined}
        onPress={() => runCommand(restorePurchases)}
      />
    </Card>
  );
}
