import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

export default function Wordmark({ isCentred = false }) {
  return (
    <Row gap="md" style={isCentred && styles.centred}>
      <Image source={require('../../assets/mark.png')} accessibilityLabel="" style={styles.mark} />
      <Typography variant="title">Tablemoot</Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, justifyContent: 'center' },
  mark: { width: 48, height: 48 },
});
