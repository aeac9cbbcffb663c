import Share from 'react-native-share';
import type { Sharing } from '../interfaces';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
