import { Children, Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A white card with a divider between its children, under an optional heading. */
export function Card({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={styles.container}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" tone="muted">
          {title}
        </AppText>
      )}
      <View style={commonStyles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

type CardRowProps = {
  label: string;
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
};

export function CardRow({ label, icon, value, trailing, disabled, onPress }: CardRowProps): ReactElement {
  const content = (
    <>
      {icon && <AppIcon name={icon} size={20} tone="accent" />}
      <AppText style={styles.rowLabel}>{label}</AppText>
      {value !== undefined && (
        <AppText tone="muted" style={styles.rowValue}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <AppIcon name="chevron-forward" size={18} tone="muted" />)}
    </>
  );
  const style = [cardStyles.section, commonStyles.row];
  return onPress ? (
    <Touchable disabled={disabled} style={style} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

export const cardStyles = StyleSheet.create({ section: { padding: SPACING.md, gap: SPACING.md } });

const styles = StyleSheet.create({
  container: { gap: SPACING.xs + 2 },
  rowLabel: { flexGrow: 1 },
  rowValue: { flexShrink: 1, textAlign: 'right' },
});
