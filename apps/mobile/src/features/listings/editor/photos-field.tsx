import { MAX_PHOTO_COUNT, type ListingFields } from '@rental/domain/listings';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../device/files';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { FileSourceSheet } from '../../documents/file-source-sheet';
import { IMAGE_MIME_TYPES } from '../../documents/mime-types';
import { UploadList } from '../../documents/upload-list';
import type { Uploads } from '../../documents/use-uploads';
import { ListingPhoto } from '../listing-photo';
import { PhotoMenuSheet } from './photo-menu-sheet';

function AddFirstPhotoButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable label={t('listings.photos.add')} onPress={onPress} style={useStyles().addButton}>
      <Icon name="camera-outline" color="accent" size={36} />
      <Text variant="strong" color="accent">
        {t('listings.photos.add')}
      </Text>
    </Touchable>
  );
}

interface PhotosFieldProps {
  control: FormControl<ListingFields>;
  uploads: Uploads;
}

export function PhotosField({ control, uploads }: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: photoIds, onChange } = useController({ control, name: 'photoIds' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string>();
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const counts = { photoCount: photoIds.length, maxCount: MAX_PHOTO_COUNT };
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length - uploads.items.length;
  const isEmpty = remainingCount === MAX_PHOTO_COUNT;

  function addFiles(files: LocalFile[]): void {
    // The system file picker has no selection limit.
    setHasExceededLimit(files.length > remainingCount);
    uploads.add(files.slice(0, remainingCount));
  }

  return (
    <Column>
      {isEmpty && <AddFirstPhotoButton onPress={() => setIsPicking(true)} />}
      {photoIds.length > 0 && (
        <>
          <Row gap="sm" shouldWrap>
            {photoIds.map((photoId, index) => (
              <Touchable
                key={photoId}
                label={t('listings.photos.label', { ...counts, position: index + 1 })}
                onPress={() => setSelectedPhotoId(photoId)}
                style={{ width: index === 0 ? '100%' : '31%' }}
              >
                <ListingPhoto photoId={photoId} size={index === 0 ? 'card' : 'thumbnail'} style={{ width: '100%' }} />
              </Touchable>
            ))}
          </Row>
          <Text variant="caption" color="neutral">
            {t('listings.photos.hint', counts)}
          </Text>
        </>
      )}
      {hasExceededLimit && <Banner tone="neutral" message={t('listings.photos.limit', counts)} />}
      <UploadList uploads={uploads} />
      {!isEmpty && remainingCount > 0 && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('listings.photos.add')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <FileSourceSheet
          title={t('listings.photos.add')}
          maxCount={remainingCount}
          mimeTypes={IMAGE_MIME_TYPES}
          onPick={addFiles}
          onClose={() => setIsPicking(false)}
        />
      )}
      {selectedPhotoId !== undefined && (
        <PhotoMenuSheet
          photoIds={photoIds}
          photoId={selectedPhotoId}
          onChange={onChange}
          onClose={() => setSelectedPhotoId(undefined)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  addButton: {
    aspectRatio: 2,
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.accentTint,
  },
}));
