import { MAX_PHOTO_COUNT, type ListingFields } from '@rental/domain/listings';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../device/files';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { FileSourceSheet, IMAGE_MIME_TYPES } from '../../documents/file-source-sheet';
import { UploadList } from '../../documents/upload-list';
import type { Uploads } from '../../documents/use-uploads';
import { ListingPhoto } from '../listing-photo';
import { PhotoMenuSheet } from './photo-menu-sheet';

export function PhotosSection({
  control,
  uploads,
}: {
  control: FormControl<ListingFields>;
  uploads: Uploads;
}): ReactNode {
  const { t } = useTranslation();
  const { value: photoIds, onChange } = useController({ control, name: 'photoIds' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string>();
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const counts = { photoCount: photoIds.length, maxCount: MAX_PHOTO_COUNT };
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length - uploads.items.length;

  function addFiles(files: LocalFile[]): void {
    // The system file picker has no selection limit.
    setHasExceededLimit(files.length > remainingCount);
    uploads.add(files.slice(0, remainingCount));
  }

  return (
    <Section title={t('listings.sections.photos')}>
      {photoIds.length > 0 && (
        <>
          <Row gap="sm" shouldWrap>
            {photoIds.map((photoId, index) => (
              <Touchable
                key={photoId}
                label={t('listings.photos.label', { ...counts, position: index + 1 })}
                onPress={() => setSelectedPhotoId(photoId)}
                style={{ width: '31%' }}
              >
                <ListingPhoto photoId={photoId} size="thumbnail" style={{ width: '100%' }} />
              </Touchable>
            ))}
          </Row>
          <Text variant="caption" color="neutral">
            {t('listings.photos.hint', counts)}
          </Text>
        </>
      )}
      <UploadList uploads={uploads} />
      {hasExceededLimit && <Banner tone="neutral" message={t('listings.photos.limit', counts)} />}
      {remainingCount > 0 && (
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
    </Section>
  );
}
