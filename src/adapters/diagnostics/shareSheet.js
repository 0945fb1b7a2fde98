import { Share } from 'react-native';

/** @returns {import('../contracts').ShareSheet} */
export function createShareSheet() {
  return {
    async shareText({ title, text }) {
      // Android takes an email's subject from `title`, and iOS from `subject`.
      await Share.share({ title, message: text }, { subject: title });
    },
  };
}
