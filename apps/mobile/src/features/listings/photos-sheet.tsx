import { getPhotoPath } from '@rental/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useServices } from '../../data/use-runtime';
import { Sheet } from '../../ui/sheet';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

function UncroppedPhoto({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const { apiUrl } = useServices();
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={apiUrl + getPhotoPath(photoId, 'full')}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ aspectRatio, backgroundColor: useColors().neutralTint }}
    />
  );
}

/** Shows each photo whole, since the gallery crops upright photos and floor plans. */
export function PhotosSheet({ photoIds, onClose }: { photoIds: string[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('listings.sections.photos')} layout="fixed" onClose={onClose}>
      <FlatList
        data={photoIds}
        initialNumToRender={3}
        windowSize={3}
        contentContainerStyle={{ gap: spacing.sm }}
        renderItem={({ item, index }) => (
          <UncroppedPhoto
            photoId={item}
            label={t('listings.photos.label', { position: index + 1, photoCount: photoIds.length })}
          />
        )}
      />
    </Sheet>
  );
}
