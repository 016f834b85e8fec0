import type { Verification, VerificationFileField } from '@rental/domain/verifications';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PrivateImage } from '../documents/private-image';
import { useSharedPages } from '../documents/use-shared-pages';

const ASPECT_RATIOS: Record<VerificationFileField, number> = { idDocFileId: 1, selfieFileId: 1, licenceFileId: 3 / 2 };

function FileTile({ verification, field }: { verification: Verification; field: VerificationFileField }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [imageStatus, setImageStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const documentId = verification[field];
  const pages = useSharedPages(documentId);
  const pageUrl = pages.data?.pageUrls[0];
  const status = pages.error ? 'failed' : imageStatus;
  const name = t(`verifications.fields.${field}`);
  return (
    <Touchable
      label={t('moderation.submission.openFile', { name })}
      onPress={() => router.navigate(`/shared-documents/${documentId}`)}
      style={{ flex: 1, gap: spacing.xs }}
    >
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      <Column
        align="center"
        justify="center"
        style={{
          aspectRatio: ASPECT_RATIOS[field],
          borderRadius: radii.md,
          overflow: 'hidden',
          backgroundColor: colors.neutralTint,
        }}
      >
        {status === 'loading' && <ActivityIndicator color={colors.neutral} />}
        {status === 'failed' && <Icon name="cloud-offline-outline" />}
        {pageUrl !== undefined && (
          <PrivateImage
            url={pageUrl}
            contentFit="contain"
            refreshUrl={pages.refetch}
            onLoad={() => setImageStatus('loaded')}
            onError={() => setImageStatus('failed')}
          />
        )}
      </Column>
    </Touchable>
  );
}

/** The ID and the selfie are side by side, so that the faces can be compared. */
export function SubmissionFiles({ verification }: { verification: Verification }): ReactNode {
  return (
    <Column>
      <Row align="flex-end">
        <FileTile verification={verification} field="idDocFileId" />
        <FileTile verification={verification} field="selfieFileId" />
      </Row>
      <Row>
        <FileTile verification={verification} field="licenceFileId" />
      </Row>
    </Column>
  );
}
