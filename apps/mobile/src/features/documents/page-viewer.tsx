import type { ApiOutputs } from '@rental/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { ErrorState } from '../../ui/error-state';
import { Pager } from '../../ui/pager';
import { createStylesHook, useColors } from '../../ui/theme';
import { PrivateImage } from './private-image';

const MAX_ZOOM = 4;

const pageOffsetsBySwipe = { left: 1, up: 1, right: -1, down: -1 };

/** Shows one page at a time. A pinch or a double tap zooms, and a swipe or the buttons turn the page. */
export function PageViewer({ pages }: { pages: UseQueryResult<ApiOutputs['documents']['getPages']> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [pageIndex, setPageIndex] = useState(0);
  const [imageStatus, setImageStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const pageUrls = pages.data?.pageUrls ?? [];
  const pageUrl = pageUrls[pageIndex];
  const label = t('documents.viewer.position', { position: pageIndex + 1, pageCount: pageUrls.length });

  function showPage(nextPageIndex: number): void {
    if (pageUrls[nextPageIndex]) {
      setPageIndex(nextPageIndex);
      setImageStatus('loading');
    }
  }

  async function reloadPage(): Promise<void> {
    await pages.refetch();
    setImageStatus('loading');
  }

  if (pages.error || imageStatus === 'failed') {
    return <ErrorState error={pages.error} onRetry={reloadPage} />;
  }
  return (
    <>
      <View style={styles.viewport} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        {imageStatus === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.neutral} style={StyleSheet.absoluteFill} />
        )}
        {pageUrl !== undefined && (
          <ResumableZoom
            key={pageIndex}
            maxScale={MAX_ZOOM}
            onSwipe={(direction) => showPage(pageIndex + pageOffsetsBySwipe[direction])}
          >
            <View style={{ width, height }}>
              <PrivateImage
                url={pageUrl}
                label={label}
                contentFit="contain"
                isZoomable
                refreshUrl={pages.refetch}
                onLoad={() => setImageStatus('loaded')}
                onError={() => setImageStatus('failed')}
              />
            </View>
          </ResumableZoom>
        )}
      </View>
      {pageUrls.length > 1 && (
        <Pager
          labels={{ position: label, previous: t('documents.viewer.previous'), next: t('documents.viewer.next') }}
          index={pageIndex}
          itemCount={pageUrls.length}
          onChange={showPage}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.neutralTint },
}));
