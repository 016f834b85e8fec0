import type { Role } from '@rental/domain/accounts';
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@rental/domain/notifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { Card } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { SwitchRow } from '../../ui/form/switch-field';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PushPermissionBanner } from './push-permission-banner';
import { usePushPermission } from './use-push-permission';

/** The categories that only one role ever gets. */
const exclusiveRoles: Partial<Record<NotificationCategory, Role>> = { matches: 'renter', verification: 'professional' };

function CategorySwitch({ category, isEnabled }: { category: NotificationCategory; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isRequestedOn, setIsRequestedOn] = useState(isEnabled);
  const setCategory = useCommand((api, isOn: boolean) => {
    setIsRequestedOn(isOn);
    return api.notifications.setCategory({ category, isEnabled: isOn });
  });
  return (
    <>
      <SwitchRow
        {...t(`notifications.categories.${category}`, { returnObjects: true })}
        isOn={setCategory.isRunning ? isRequestedOn : isEnabled}
        onChange={setCategory.run}
      />
      <ErrorBanner error={setCategory.error} />
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, role } = useUser();
  const settings = useRecord('notificationSettings', id);
  const { permission } = usePushPermission();
  const categories = NOTIFICATION_CATEGORIES.filter((category) => (exclusiveRoles[category] ?? role) === role);

  if (settings === undefined) {
    return <FallbackScreen title={t('notifications.settings.title')} />;
  }
  return (
    <Screen title={t('notifications.settings.title')}>
      <PushPermissionBanner shouldOfferSettings />
      <Section title={t('notifications.settings.heading')}>
        <Text color="neutral">{t(`notifications.settings.${permission === 'granted' ? 'byPush' : 'byEmail'}`)}</Text>
        <Card gap="lg">
          {categories.map((category) => (
            <CategorySwitch
              key={category}
              category={category}
              isEnabled={!settings?.disabledCategories.includes(category)}
            />
          ))}
        </Card>
        <Text variant="caption" color="neutral">
          {t('notifications.settings.footnote')}
        </Text>
      </Section>
    </Screen>
  );
}
