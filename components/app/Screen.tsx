import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomEdge } from '@/src/hooks/useBottomEdge';
import { useSnackbarClearance } from '@/src/hooks/useSnackbarClearance';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS } from '@/src/styles/tokens';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const { tabBarHeight, inset } = useBottomEdge();
  useSnackbarClearance(tabBarHeight + inset);
  return <View style={styles.screen}>{children}</View>;
}

export function ScrollPage({ children }: PropsWithChildren): ReactElement {
  const { inset } = useBottomEdge();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: inset }}>
      <View style={commonStyles.page}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.page } });
