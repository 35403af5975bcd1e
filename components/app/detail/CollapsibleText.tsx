import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '@/src/i18n/translate';

import { TextButton } from '../AppButton';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 500;

export function CollapsibleText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={cardStyles.section}>
      <AppText selectable={!isCollapsed} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <TextButton label={translate('detail.showAllNotes')} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
