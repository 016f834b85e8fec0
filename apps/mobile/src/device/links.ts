import { Linking } from 'react-native';

export interface Links {
  /** Reports the URL that launched the app, and each one that opens it later. Returns a function that unsubscribes. */
  subscribe(onUrl: (url: string) => void): () => void;
}

export const links: Links = {
  subscribe(onUrl) {
    void Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
