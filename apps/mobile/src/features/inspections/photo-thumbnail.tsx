import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useReportPhoto } from './use-report-photo';

const THUMBNAIL_SIZE = 72;

interface PhotoThumbnailProps {
  reportId: string;
  photoId: string;
  label: string;
}

export function PhotoThumbnail({ reportId, photoId, label }: PhotoThumbnailProps): ReactNode {
  const { data } = useReportPhoto({ reportId, photoId, size: 'thumbnail' });
  return (
    <Touchable
      label={label}
      style={useStyles().frame}
      onPress={() => router.navigate(`/condition-reports/${reportId}/photos/${photoId}`)}
    >
      <Icon name="image-outline" />
      {data && <Image source={data.dataUrl} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.neutralTint,
  },
}));
