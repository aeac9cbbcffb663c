import { Linking } from 'react-native';
import type { Links } from '../interfaces';
import { reportError } from './report-error';

export const links: Links = {
  onOpen(listener) {
    let isSubscribed = true;
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    Linking.getInitialURL()
      .then((url) => {
        if (url && isSubscribed) listener(url);
      })
      .catch(reportError);

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  openWebLink: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
