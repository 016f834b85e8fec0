import type { Role } from '@rental/domain/accounts';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../../data/use-user';
import { formatBadgeCount } from '../../ui/count-badge';
import { Icon, type IconName } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { MIN_TARGET_SIZE, spacing, textVariants } from '../../ui/tokens';
import { useApplicationBadgeCount } from '../applications/use-application-badge-count';
import { useUnreadConversationCount } from '../conversations/use-unread-conversation-count';

const TAB_BAR_HEIGHT = 56;

const tabs = [
  { name: 'matches', icon: 'search', roles: ['renter'] },
  { name: 'applications', icon: 'document-text', roles: ['renter'] },
  { name: 'dashboard', icon: 'grid', roles: ['professional'] },
  { name: 'listings', icon: 'business', roles: ['professional'] },
  { name: 'messages', icon: 'chatbubbles', roles: ['renter', 'professional'] },
  { name: 'home', icon: 'home', roles: ['renter'] },
  { name: 'profile', icon: 'person-circle', roles: ['renter'] },
  { name: 'tenancies', icon: 'key', roles: ['professional'] },
  { name: 'queue', icon: 'file-tray-full', roles: ['verifier'] },
  { name: 'professionals', icon: 'people', roles: ['verifier'] },
  { name: 'account', icon: 'person-circle', roles: ['professional', 'verifier'] },
] as const satisfies { name: string; icon: IconName; roles: Role[] }[];

type TabName = (typeof tabs)[number]['name'];

function useBadgeCounts(): Partial<Record<TabName, number>> {
  const applicationCount = useApplicationBadgeCount();
  return { messages: useUnreadConversationCount(), applications: applicationCount, dashboard: applicationCount };
}

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const badgeCounts = useBadgeCounts();
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: textVariants.title,
        // Like the system's own bars, these two have a fixed height, which larger text would overflow.
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        headerRightContainerStyle: { paddingRight: spacing.sm },
        tabBarInactiveTintColor: colors.neutral,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
        tabBarBadgeStyle: { color: colors.onAccent, maxWidth: MIN_TARGET_SIZE },
      }}
    >
      <Tabs.Screen name="index" options={{ href: null, title: '' }} />
      {tabs.map(({ name, icon, roles }) => {
        const title = t(`navigation.tabs.${name}`);
        const badgeCount = badgeCounts[name] || undefined;
        return (
          <Tabs.Protected key={name} guard={roles.some((role) => role === user.role)}>
            <Tabs.Screen
              name={name}
              options={{
                title,
                tabBarLabel: title,
                tabBarBadge: badgeCount && formatBadgeCount(badgeCount),
                tabBarAccessibilityLabel: badgeCount ? t('navigation.tabWithBadge', { title, badgeCount }) : title,
                tabBarIcon: ({ focused }) => (
                  <Icon name={focused ? icon : `${icon}-outline`} color={focused ? 'accent' : 'neutral'} size={24} />
                ),
              }}
            />
          </Tabs.Protected>
        );
      })}
    </Tabs>
  );
}
