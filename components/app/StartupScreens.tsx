import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, SPACING } from '@/src/styles/tokens';

import { AppLogo } from './AppLogo';
import { EmptyState } from './EmptyState';
import { DarkSurface } from './palette';

export function StartupProgress(): ReactElement {
  return (
    <DarkSurface style={[commonStyles.centered, styles.screen]}>
      <AppLogo size={88} />
      <ActivityIndicator aria-label={translate('common.loading')} color={COLORS.accentOnDark} />
    </DarkSurface>
  );
}

export function StartupFailure({
  title,
  body,
  onRetry,
}: {
  title: string;
  body: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <DarkSurface style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        body={body}
        action={{ label: translate('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      />
    </DarkSurface>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, gap: SPACING.xl, backgroundColor: COLORS.chrome } });
