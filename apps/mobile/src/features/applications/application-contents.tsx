import type { Application } from '@rental/domain/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { RowGroup } from '../../ui/card';
import { Section } from '../../ui/section';
import { ProfileFactsCard } from '../profiles/profile-facts-card';
import { AttachmentRow } from './attachment-row';

/** The documents and the profile as they were submitted. */
export function ApplicationContents({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const documentRoute = useUser().role === 'renter' ? '/vault' : '/shared-documents';
  if (!application.profileSnapshot) {
    return null;
  }
  return (
    <>
      <Section title={t('applications.documents.title')}>
        <RowGroup>
          {application.documents.map((document) => (
            <AttachmentRow
              key={document.id}
              document={document}
              onPress={() => router.navigate(`${documentRoute}/${document.id}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('applications.snapshot')}>
        <ProfileFactsCard facts={application.profileSnapshot} />
      </Section>
    </>
  );
}
