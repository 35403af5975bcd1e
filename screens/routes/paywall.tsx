import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppButton, TextButton } from '@/components/app/AppButton';
import { AppHeader, BackButton } from '@/components/app/AppHeader';
import { AppText } from '@/components/app/AppText';
import { BottomPanel } from '@/components/app/BottomPanel';
import { Notice } from '@/components/app/Notice';
import { BenefitsCard } from '@/components/app/paywall/BenefitsCard';
import { PlanCard } from '@/components/app/paywall/PlanCard';
import { usePaywall } from '@/components/app/paywall/usePaywall';
import { Screen, ScrollPage } from '@/components/app/Screen';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';
import type { ProductId } from '@/src/types/entitlement';

const PLAN_ORDER: ProductId[] = ['annual', 'weekly'];

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { products, pendingRequest, failureMessage, reloadProducts, purchaseProduct, restorePurchases } =
    usePaywall();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const plans = PLAN_ORDER.flatMap((id) => products.filter((product) => product.id === id));
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans.at(0);
  const isBusy = pendingRequest !== null;

  return (
    <Screen>
      <AppHeader title={translate('paywall.title')} left={<BackButton isClose />} />
      <ScrollPage>
        <BenefitsCard action={route.params.action} />
        {pendingRequest === 'products' && (
          <View style={[commonStyles.centered, styles.progress]}>
            <ActivityIndicator aria-label={translate('common.loading')} />
            <AppText variant="caption" tone="muted">
              {translate('paywall.loading')}
            </AppText>
          </View>
        )}
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            product={plan}
            isSelected={plan === selectedPlan}
            disabled={isBusy}
            onPress={() => setSelectedId(plan.id)}
          />
        ))}
        {route.params.action === 'save' && (
          <TextButton
            label={translate('paywall.openLibrary')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          />
        )}
      </ScrollPage>
      <BottomPanel style={[commonStyles.page, styles.footer]}>
        {failureMessage !== null && (
          <Notice
            icon="warning"
            body={failureMessage}
            action={
              selectedPlan ? undefined : { label: translate('common.tryAgain'), onPress: reloadProducts }
            }
          />
        )}
        <View>
          <AppButton
            label={translate(selectedPlan?.trialDays ? 'paywall.startTrial' : 'paywall.subscribe')}
            isLoading={isBusy && pendingRequest !== 'products'}
            disabled={isBusy || !selectedPlan}
            onPress={() => selectedPlan && purchaseProduct(selectedPlan.id)}
          />
          <TextButton label={translate('paywall.restore')} disabled={isBusy} onPress={restorePurchases} />
          <AppText variant="caption" tone="muted" style={commonStyles.centeredText}>
            {translate('paywall.renewal')}
          </AppText>
        </View>
      </BottomPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { padding: SPACING.xl, gap: SPACING.md },
  footer: { paddingTop: SPACING.sm, gap: SPACING.sm },
});
