import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';

import { Notice } from '../Notice';

export function UnreadableRecordsNotice(): ReactElement | null {
  const count = useRuntime().store.unreadableRecordCount;
  if (count === 0) return null;
  return (
    <View style={[commonStyles.page, styles.container]}>
      <Notice
        icon="warning"
        title={translate('library.unreadable', { count })}
        body={translate('library.unreadableHint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: 0 } });
