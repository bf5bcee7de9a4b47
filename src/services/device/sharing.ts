import { Share } from 'react-native';

import type { SharingService } from '@/services/documents';

export const sharing: SharingService = {
  // expo-sharing shares only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
