import { Linking, Platform, Share } from 'react-native';

export const links = {
  openSettings: () => Linking.openSettings(),
  openEmail: (address) => Linking.openURL(`mailto:${address}`),

  /** Searches by text, because the maps app knows streets and our pin is placed by hand. */
  openDirections(address) {
    const query = encodeURIComponent(address);
    if (Platform.OS === 'ios') {
      return Linking.openURL(`https://maps.apple.com/?daddr=${query}`);
    }
    // `openURL` rejects when no installed app handles the geo scheme.
    return Linking.openURL(`geo:0,0?q=${query}`).catch(() =>
      Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${query}`),
    );
  },

  // Android ignores the `url` option, so the link goes in the message.
  shareLink: ({ text, url }) => Share.share({ message: `${text}\n${url}` }),
};
