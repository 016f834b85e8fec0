import { Linking, Platform, Share } from 'react-native';

export interface Links {
  /** Reports the URL that launched the app, and each one that opens it later. Returns a function that unsubscribes. */
  subscribe(onUrl: (url: string) => void): () => void;
  /** Rejects if the phone has no maps app. */
  openMap(address: string): Promise<unknown>;
  openUrl(url: string): Promise<unknown>;
  shareUrl(url: string): Promise<unknown>;
}

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

export const links: Links = {
  subscribe(onUrl) {
    void Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
  openMap: (address) => Linking.openURL(MAP_URL_PREFIX + encodeURIComponent(address)),
  openUrl: (url) => Linking.openURL(url),
  // Android ignores the `url` option.
  shareUrl: (url) => Share.share({ message: url }),
};
