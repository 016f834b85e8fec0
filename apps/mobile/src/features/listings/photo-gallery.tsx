import type { Listing } from '@rental/domain/listings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { StatusChip } from '../../ui/status-chip';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ListingPhoto } from './listing-photo';
import { PhotosSheet } from './photos-sheet';

export function PhotoGallery({ listing: { photoIds, coverThumbhash } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [isShowingAll, setIsShowingAll] = useState(false);

  if (photoIds.length === 0) {
    return <ListingPhoto photoId={null} size="full" />;
  }
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Touchable
            onPress={() => setIsShowingAll(true)}
            label={t('listings.photos.label', { position: index + 1, photoCount: photoIds.length })}
          >
            {/* Matches has cached the cover at card size, so it appears at once, offline too. */}
            <ListingPhoto
              photoId={item}
              size={index === 0 ? 'card' : 'full'}
              thumbhash={index === 0 ? coverThumbhash : null}
              style={{ width, borderRadius: 0 }}
            />
          </Touchable>
        )}
      />
      <View aria-hidden style={styles.counter}>
        <StatusChip tone="neutral" label={`${pageIndex + 1} / ${photoIds.length}`} />
      </View>
      {isShowingAll && <PhotosSheet photoIds={photoIds} onClose={() => setIsShowingAll(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', right: spacing.md, bottom: spacing.md } });
