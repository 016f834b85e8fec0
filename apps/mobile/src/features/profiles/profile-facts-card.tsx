import type { ProfileFacts } from '@rental/domain/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function FactRow({ icon, label, value }: { icon: IconName; label: string; value: string | null }): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <Row accessible aria-label={`${label}: ${value}`} align="flex-start">
      <Icon name={icon} />
      <Column gap="none" flex={1}>
        <Text variant="caption" color="neutral">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Column>
    </Row>
  );
}

/** Shows a profile as a landlord sees it, without its empty fields. */
export function ProfileFactsCard({ facts }: { facts: ProfileFacts }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormat();
  const labels = t('profiles.fields', { returnObjects: true });
  const { dob, monthlyIncome, incomeCurrency, occupants, pets } = facts;
  return (
    <Card>
      {facts.bio !== '' && (
        <>
          <Text>{facts.bio}</Text>
          <Divider />
        </>
      )}
      <FactRow icon="person-outline" label={labels.legalName} value={facts.legalName} />
      <FactRow icon="briefcase-outline" label={labels.employer} value={facts.employer} />
      {monthlyIncome !== null && (
        <FactRow
          icon="wallet-outline"
          label={labels.monthlyIncome}
          value={formatMoney(monthlyIncome, incomeCurrency)}
        />
      )}
      {occupants !== null && <FactRow icon="people-outline" label={labels.occupants} value={formatNumber(occupants)} />}
      {pets !== null && <FactRow icon="paw-outline" label={labels.pets} value={t(pets ? 'common.yes' : 'common.no')} />}
      <FactRow icon="calendar-outline" label={labels.dob} value={dob && formatDate(dob)} />
      <FactRow icon="call-outline" label={labels.phone} value={facts.phone} />
      <FactRow icon="location-outline" label={labels.currentAddress} value={facts.currentAddress} />
      {facts.references.map(({ name, relation, contact }, index) => (
        <FactRow
          key={index}
          icon="ribbon-outline"
          label={t('profiles.references.label', { relation })}
          value={`${name}\n${contact}`}
        />
      ))}
    </Card>
  );
}
