import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, ButtonRow } from '@/components/app/AppButton';
import { AppHeader, BackButton, HeaderButton } from '@/components/app/AppHeader';
import { BottomPanel } from '@/components/app/BottomPanel';
import { FullScreenPhoto } from '@/components/app/detail/FullScreenPhoto';
import { usePhotos } from '@/components/app/detail/usePhotos';
import { DarkSurface } from '@/components/app/palette';
import { Screen } from '@/components/app/Screen';
import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useCloseScreenWhen } from '@/src/hooks/useCloseScreenWhen';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS } from '@/src/styles/tokens';

export function PhotoScreen({ route: { params } }: ScreenProps<'Photo'>): ReactElement {
  const { removePhoto } = useRuntime().photos;
  const { runCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const photos = usePhotos(params.measurementId);
  const [requestedIndex, setRequestedIndex] = useState(params.photoIndex);
  useCloseScreenWhen(photos.length === 0);
  if (photos.length === 0) return <Screen />;

  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const title = translate('photos.photoNumber', { number: index + 1, total: photos.length });
  const handleRemove = (): void =>
    runCommand(() => showMessage(translate('photos.removed'), removePhoto(photo.id)));
  return (
    <Screen>
      <AppHeader
        title={title}
        left={<BackButton isClose />}
        right={
          <HeaderButton label={translate('photos.remove')} icon="trash-outline" onPress={handleRemove} />
        }
      />
      <DarkSurface style={styles.viewer}>
        <FullScreenPhoto key={photo.id} photo={photo} label={title} onRemove={handleRemove} />
        <BottomPanel style={commonStyles.page}>
          {photos.length > 1 && (
            <ButtonRow>
              <AppButton
                isSecondary
                isRepeatable
                label={translate('photos.previous')}
                disabled={index === 0}
                onPress={() => setRequestedIndex(index - 1)}
              />
              <AppButton
                isSecondary
                isRepeatable
                label={translate('photos.next')}
                disabled={index === photos.length - 1}
                onPress={() => setRequestedIndex(index + 1)}
              />
            </ButtonRow>
          )}
        </BottomPanel>
      </DarkSurface>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: COLORS.black } });
