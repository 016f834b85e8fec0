import { Image } from 'expo-image';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/use-runtime';

interface PrivateImageProps {
  /** A signed URL, relative to the server. */
  url: string;
  label?: string;
  contentFit: 'cover' | 'contain';
  isZoomable?: boolean;
  /** Requests a new `url`. It runs once after a failure, whose usual cause is an expired URL. */
  refreshUrl(): Promise<{ isError: boolean }>;
  onLoad?(): void;
  onError?(): void;
}

/** Fills its parent with an image that is never written to the disk cache. */
export function PrivateImage(props: PrivateImageProps): ReactNode {
  const { url, label, contentFit, isZoomable, refreshUrl, onLoad, onError } = props;
  const { apiUrl } = useServices();
  const hasRefreshedRef = useRef(false);

  async function handleError(): Promise<void> {
    const hasRefreshed = hasRefreshedRef.current;
    hasRefreshedRef.current = true;
    if (hasRefreshed || (await refreshUrl()).isError) {
      onError?.();
    }
  }

  return (
    <Image
      source={apiUrl + url}
      cachePolicy="memory"
      contentFit={contentFit}
      // By default the image is decoded at the size of its view, which blurs a zoomed page.
      allowDownscaling={!isZoomable}
      accessible={label !== undefined}
      accessibilityLabel={label}
      onLoad={onLoad}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
