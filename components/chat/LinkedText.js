import { find as findLinks } from 'linkifyjs';
import { Fragment } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { showToast } from '../../state/toastStore';
import Typography from '../ui/Typography';

// Other URL schemes would let a sender launch apps on the reader's device.
const WEB_URL_PATTERN = /^https?:\/\//i;

function openLink(url) {
  Linking.openURL(url).catch(() => showToast('That link can’t be opened', { tone: 'error' }));
}

/** `text` with its web addresses as links. */
export default function LinkedText({ text, color, linkColor }) {
  const links = findLinks(text, 'url', { defaultProtocol: 'https' }).filter(({ href }) => WEB_URL_PATTERN.test(href));
  return (
    <Typography color={color}>
      {links.map((link, index) => (
        <Fragment key={link.start}>
          {text.slice(links[index - 1]?.end ?? 0, link.start)}
          <Typography role="link" color={linkColor} style={styles.link} onPress={() => openLink(link.href)}>
            {link.value}
          </Typography>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end ?? 0)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
