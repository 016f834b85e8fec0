import { isProfileReadyToApply, MIN_COMPLETENESS_TO_APPLY } from '@rental/domain/applications';
import type { ProfileFacts } from '@rental/domain/profiles';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { AccountHeader } from '../accounts/account-header';
import { AccountMenu } from '../accounts/account-menu';
import { MissingDocumentsSection } from '../applications/form/missing-documents-section';
import { CompletenessCard } from './completeness-card';
import { ProfileFactsCard } from './profile-facts-card';
import { useProfileFacts } from './use-profile-facts';

function ProfileSummary({ facts }: { facts: ProfileFacts }): ReactNode {
  const { t } = useTranslation();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const isReady = isProfileReadyToApply(facts);
  return (
    <CompletenessCard facts={facts}>
      <Text color="neutral">
        {isReady
          ? t('profiles.completeness.ready')
          : t('profiles.completeness.notReady', { percentage: MIN_COMPLETENESS_TO_APPLY })}
      </Text>
      <Column gap="none">
        <Button
          variant={isReady ? 'secondary' : 'primary'}
          label={t(isReady ? 'profiles.edit' : 'profiles.complete')}
          onPress={() => router.navigate('/edit-profile')}
        />
        <Button variant="plain" label={t('profiles.preview')} onPress={() => setIsPreviewOpen(true)} />
      </Column>
      {isPreviewOpen && (
        <Sheet title={t('profiles.preview')} onClose={() => setIsPreviewOpen(false)}>
          <ProfileFactsCard facts={facts} />
        </Sheet>
      )}
    </CompletenessCard>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const facts = useProfileFacts();
  return (
    <Screen title={t('navigation.tabs.profile')}>
      <AccountHeader />
      {facts && <ProfileSummary facts={facts} />}
      <MissingDocumentsSection />
      <AccountMenu />
    </Screen>
  );
}
