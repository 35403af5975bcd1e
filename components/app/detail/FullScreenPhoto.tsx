import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import type { Photo } from '@/src/types/measurement';

import { EmptyState } from '../EmptyState';
import { usePhotoUri } from './usePhotos';

export function FullScreenPhoto({
  photo,
  label,
  onRemove,
}: {
  photo: Photo;
  label: string;
  onRemove: () => void;
}): ReactElement {
  const uri = usePhotoUri(photo);
  if (uri === null) {
    return (
      <EmptyState
        icon="missingPhoto"
        title={translate('photos.missingTitle')}
        body={translate('photos.missingBody')}
        action={{ label: translate('photos.removeMissing'), onPress: onRemove }}
      />
    );
  }
  return (
    <View style={commonStyles.fill}>
      {uri !== undefined && (
        <Image accessibilityLabel={label} source={uri} contentFit="contain" style={commonStyles.fill} />
      )}
    </View>
  );
}
