import { Share } from 'react-native';

export const share = {
  // Android ignores Share's `url` field, so the link is part of the message.
  shareText: ({ title, text, url }) =>
    Share.share({ title, message: [text, url].filter(Boolean).join('\n') }, { subject: title }),
};
