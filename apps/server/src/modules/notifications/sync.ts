import { loadSyncedNotifications, loadSyncedSettings } from './queries.ts';

export const loaders = { notifications: loadSyncedNotifications, notificationSettings: loadSyncedSettings };
