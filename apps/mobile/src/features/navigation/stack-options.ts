import type { NativeStackNavigationOptions } from 'expo-router';

export const stackOptions: NativeStackNavigationOptions = {
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};
