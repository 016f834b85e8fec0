import type { Lease, SavedSignature, SigningFields } from '@rental/domain/leases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useServices } from '../../../data/use-runtime';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useParty } from '../use-party';
import { NewSignatureForm } from './new-signature-form';
import { SignatureImage } from './signature-image';

interface SignSheetProps {
  lease: Lease;
  savedSignature: SavedSignature | null;
  onClose(): void;
}

export function SignSheet({ lease, savedSignature, onClose }: SignSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale, playSuccessHaptic } = useServices();
  const party = useParty();
  const [reusedSignature, setReusedSignature] = useState(savedSignature);
  const sign = useCommand((api, fields: SigningFields) => api.leases.sign({ ...fields, id: lease.id }), {
    onSuccess() {
      playSuccessHaptic();
      onClose();
    },
  });
  const initialFields: SigningFields = {
    name: lease[`${party}Name`],
    path: null,
    hasConsented: savedSignature !== null,
    textHash: lease.textHash,
    timeZone: locale.timeZone,
  };

  return (
    <Sheet title={t('leases.signing.title')} layout={reusedSignature ? 'padded' : 'fixed'} onClose={onClose}>
      {reusedSignature ? (
        <>
          <SignatureImage signature={reusedSignature} />
          <Text variant="strong" align="center">
            {reusedSignature.name}
          </Text>
          <Button variant="plain" label={t('leases.signing.replace')} onPress={() => setReusedSignature(null)} />
          <Text variant="caption" color="neutral">
            {t('leases.signing.binding')}
          </Text>
          <ErrorBanner error={sign.error} />
          <Button
            label={t('leases.signing.confirm')}
            isBusy={sign.isRunning}
            onPress={() => sign.run({ ...initialFields, name: reusedSignature.name, path: reusedSignature.path })}
          />
        </>
      ) : (
        <NewSignatureForm initialFields={initialFields} command={sign} />
      )}
    </Sheet>
  );
}
