import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, SPACING } from '@/src/styles/tokens';
import type { Product } from '@/src/types/entitlement';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Badge } from '../badges';
import { Touchable } from '../Touchable';

type PlanCardProps = { product: Product; isSelected: boolean; disabled: boolean; onPress: () => void };

export function PlanCard({
  product: { id, displayPrice, trialDays },
  isSelected,
  disabled,
  onPress,
}: PlanCardProps): ReactElement {
  return (
    <View>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        disabled={disabled}
        style={[commonStyles.card, commonStyles.row, styles.card, isSelected && styles.selected]}
        onPress={onPress}
      >
        <AppIcon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          tone={isSelected ? 'accent' : 'muted'}
        />
        <View style={commonStyles.fill}>
          <AppText variant="value">{translate(`paywall.products.${id}`)}</AppText>
          <AppText variant="caption" tone="muted">
            {translate(trialDays > 0 ? `paywall.trialTerms.${id}` : `paywall.terms.${id}`, {
              days: trialDays,
            })}
          </AppText>
        </View>
        <AppText variant="value">{displayPrice}</AppText>
      </Touchable>
      {id === 'annual' && (
        <View style={styles.badge}>
          <Badge label={translate('paywall.bestValue')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderWidth: 2 },
  selected: { borderColor: COLORS.warning },
  badge: { position: 'absolute', top: -9, right: SPACING.md, pointerEvents: 'none' },
});
