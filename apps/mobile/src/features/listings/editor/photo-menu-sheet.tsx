import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';

interface PhotoMenuSheetProps {
  photoIds: string[];
  photoId: string;
  onChange(photoIds: string[]): void;
  onClose(): void;
}

export function PhotoMenuSheet({ photoIds, photoId, onChange, onClose }: PhotoMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const index = photoIds.indexOf(photoId);
  const otherIds = photoIds.filter((id) => id !== photoId);
  const moves = [
    { title: t('listings.photos.makeCover'), icon: 'star-outline', targetIndex: 0 },
    { title: t('listings.photos.moveEarlier'), icon: 'arrow-back', targetIndex: index - 1 },
    { title: t('listings.photos.moveLater'), icon: 'arrow-forward', targetIndex: index + 1 },
  ] as const;

  function applyOrder(nextPhotoIds: string[]): void {
    onChange(nextPhotoIds);
    onClose();
  }

  return (
    <Sheet title={t('listings.photos.label', { position: index + 1, photoCount: photoIds.length })} onClose={onClose}>
      <RowGroup>
        {moves
          .filter(({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < photoIds.length)
          .map(({ title, icon, targetIndex }) => (
            <ListRow
              key={icon}
              title={title}
              icon={icon}
              trailing={null}
              onPress={() => applyOrder([...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)])}
            />
          ))}
        <ListRow
          isDestructive
          title={t('common.remove')}
          icon="trash-outline"
          trailing={null}
          onPress={() => applyOrder(otherIds)}
        />
      </RowGroup>
    </Sheet>
  );
}
