import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { TextField } from '@/components/common/TextField';
import { Dialog } from '@/components/modals/Dialog';
import { PhotoThumbnail } from '@/components/sample/PhotoThumbnail';
import { useSetting } from '@/hooks/useSetting';
import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import type { SampleFormStore } from '@/stores/sampleFormStore';
import { colors } from '@/theme/colors';
import type { FormPhoto } from '@/types/sampleForm.types';
import { formatCoordinates } from '@/utils/coordinateFormat';

interface PhotoDialogProps {
  store: SampleFormStore;
  photo: FormPhoto;
  onClose: () => void;
}

/** Captions or removes one photo of the form. */
export function PhotoDialog({ store, photo, onClose }: PhotoDialogProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  const [caption, setCaption] = useState(photo.caption);
  const captionError = checkTextLength('Caption', caption, TEXT_LIMITS.singleLine);

  function keepCaption(): void {
    if (captionError !== undefined) return;
    if (caption !== photo.caption) store.setPhotoCaption(photo.id, caption);
    onClose();
  }

  function removePhoto(): void {
    store.removePhoto(photo.id);
    onClose();
  }

  return (
    <Dialog
      title="Photo"
      onDismiss={keepCaption}
      actions={
        <Row>
          <Button
            variant="secondary"
            icon="delete-outline"
            label="Remove"
            onPress={removePhoto}
            style={styles.action}
          />
          <Button
            label="Done"
            isDisabled={captionError !== undefined}
            onPress={keepCaption}
            style={styles.action}
          />
        </Row>
      }
    >
      <TextField label="Caption" value={caption} onChangeText={setCaption} error={captionError} />
      <PhotoThumbnail fileUri={photo.fileUri} contentFit="contain" style={styles.preview} />
      <AppText variant="secondary" color={colors.textMuted}>
        {photo.coordinates
          ? formatCoordinates(photo.coordinates, coordFormat)
          : 'Takes the sample’s position when you save'}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  preview: { width: '100%', aspectRatio: 4 / 3 },
});
