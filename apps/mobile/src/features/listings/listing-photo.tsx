import { getPhotoPath } from '@rental/contract';
import type { PhotoSize } from '@rental/domain/listings';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../data/use-runtime';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';

const THUMBNAIL_SIZE = 64;

interface ListingPhotoProps {
  photoId: string | null | undefined;
  size: PhotoSize;
  thumbhash?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function ListingPhoto({ photoId, size, thumbhash, style }: ListingPhotoProps): ReactNode {
  const styles = useStyles();
  const { apiUrl } = useServices();
  return (
    <View style={[styles.frame, styles[size], style]}>
      <Icon name="home-outline" size={size === 'thumbnail' ? 24 : 48} />
      {photoId ? (
        <Image
          source={apiUrl + getPhotoPath(photoId, size)}
          placeholder={thumbhash ? { thumbhash } : undefined}
          placeholderContentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.neutralTint },
  thumbnail: { width: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radii.md },
  card: { aspectRatio: 3 / 2, borderRadius: radii.lg },
  full: { aspectRatio: 3 / 2 },
}));
