import { StyleSheet, View } from 'react-native';
import { spacing, surfaces } from '../../styles/tokens';
import Touchable from './Touchable';

export default function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, padding: spacing.lg, gap: spacing.md },
});
