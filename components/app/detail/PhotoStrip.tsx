import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII } from '@/src/styles/tokens';
import type { Photo } from '@/src/types/measurement';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Card, cardStyles } from '../Card';
import { Touchable } from '../Touchable';
import { usePhotos, usePhotoUri } from './usePhotos';

function PhotoTile({ photo, number, total }: { photo: Photo; number: number; total: number }): ReactElement {
  const navigation = useAppNavigation();
  const uri = usePhotoUri(photo);
  return (
    <Touchable
      aria-label={translate(uri === null ? 'photos.missingPhotoNumber' : 'photos.photoNumber', {
        number,
        total,
      })}
      style={[commonStyles.centered, styles.tile]}
      onPress={() =>
        navigation.navigate('Photo', { measurementId: photo.measurementId, photoIndex: number - 1 })
      }
    >
      {uri ? (
        <Image accessibilityLabel="" source={uri} style={StyleSheet.absoluteFill} />
      ) : (
        uri === null && <AppIcon name="missingPhoto" size={26} tone="muted" />
      )}
    </Touchable>
  );
}

export function PhotoStrip({ measurementId }: { measurementId: string }): ReactElement {
  const runtime = useRuntime();
  const { runCommand } = useCommandRunner();
  const { showDialog } = useFeedback();
  const photos = usePhotos(measurementId);

  async function addPhotos(): Promise<void> {
    const { isAccessDenied } = await runtime.photos.addPhotos(measurementId);
    if (!isAccessDenied) return;
    showDialog({
      title: translate('photos.deniedTitle'),
      body: translate('photos.deniedBody'),
      cancelLabel: translate('common.notNow'),
      actions: [
        {
          label: translate('common.openSettings'),
          onPress: () => runCommand(() => runtime.services.device.openSettings('app')),
        },
      ],
    });
  }

  return (
    <Card>
      <View style={cardStyles.section}>
        <AppText role="heading" variant="strong">
          {translate('photos.title')}
        </AppText>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={commonStyles.row}
        >
          <Touchable
            aria-label={translate('photos.add')}
            style={[commonStyles.centered, styles.tile, styles.addTile]}
            onPress={() => runCommand(addPhotos)}
          >
            <AppIcon name="add" size={26} tone="accent" />
          </Touchable>
          {photos.map((photo, index) => (
            <PhotoTile key={photo.id} photo={photo} number={index + 1} total={photos.length} />
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: 72, height: 72, borderRadius: RADII.control, backgroundColor: COLORS.inset },
  addTile: {
    backgroundColor: COLORS.white,
    borderColor: COLORS.mutedOnDark,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
