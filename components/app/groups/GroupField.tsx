import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import type { Group } from '@/src/types/measurement';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Badge, ColorSwatch } from '../badges';
import { fieldStyles } from '../TextField';
import { Touchable, type TouchableProps } from '../Touchable';

type GroupFieldProps = Pick<TouchableProps, 'style' | 'onPress'> & { group: Group; isLocked: boolean };

export function GroupField({
  group,
  isLocked,
  style = fieldStyles.frame,
  onPress,
}: GroupFieldProps): ReactElement {
  return (
    <Touchable style={[commonStyles.row, style]} onPress={onPress}>
      <View style={commonStyles.fill}>
        <AppText variant="overline" tone="muted">
          {translate('saving.group')}
        </AppText>
        <View style={commonStyles.row}>
          <ColorSwatch colorHex={group.colorHex} />
          <AppText numberOfLines={1} style={commonStyles.shrink}>
            {group.name}
          </AppText>
        </View>
      </View>
      {isLocked ? (
        <Badge icon="lock-closed" label={translate('common.premium')} />
      ) : (
        <AppIcon name="chevron-down" size={18} tone="muted" />
      )}
    </Touchable>
  );
}
