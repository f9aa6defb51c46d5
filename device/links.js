import { Linking, Platform, Share } from 'react-native';

export const links = {
  openSettings: () => Linking.openSettings(),
  openEmail: (address) => Linking.openURL(`mailto:${address}`),

  /** Searches by text, because the maps app knows streets and our pin is placed by hand. */
  openDirections(address) {
    const query = encodeURIComponent(address);
    return Linking.openURL(Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`);
  },

  // Android ignores the `url` option, so the link goes in the message.
  shareLink: ({ text, url }) => Share.share({ message: `${text}\n${url}` }),
};
