import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import Card from '../ui/Card';
import Section from '../ui/Section';

export default function FormSection({ title, children }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
