import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRecord } from '../../data/use-records';
import { useIsOnline, useRuntime } from '../../data/use-runtime';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useVaultLock } from './lock/vault-lock-provider';
import { PrivateImage } from './private-image';

/** Shows the first page of the user's own document while the Vault is unlocked, and an icon in every other case. */
export function DocumentThumbnail({ documentId, size = 56 }: { documentId: string; size?: number }): ReactNode {
  const { api } = useRuntime();
  const { isUnlocked } = useVaultLock();
  const isOnline = useIsOnline();
  const isOwned = Boolean(useRecord('documents', documentId));
  const urls = useQuery({
    queryKey: ['document-urls', documentId],
    queryFn: () => api.documents.getFileUrls({ id: documentId }),
    enabled: isOwned && isUnlocked && isOnline,
  });
  return (
    <View style={[useStyles().frame, { width: size, height: size }]}>
      <Icon name={isOwned && !isUnlocked ? 'lock-closed-outline' : 'document-text-outline'} />
      {isUnlocked && urls.data && (
        <PrivateImage url={urls.data.thumbnailUrl} contentFit="cover" refreshUrl={urls.refetch} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
}));
