import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import Typography from '../../components/ui/Typography';
import { queryClient as appQueryClient } from '../../services/queryClient';
import { colors, spacing } from '../../styles/tokens';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';

const POLL_INTERVAL_MS = 1500;
const HOUR_MS = 3_600_000;
const ADVANCE_HOUR_COUNTS = [1, 24, 48];

// Separate from the app's client, which is cleared on sign-in.
const panelQueryClient = new QueryClient();

function useDevRoute(url) {
  const queryFn = async () => (await axios.get(url)).data;
  return useQuery({ queryKey: [url], queryFn, refetchInterval: POLL_INTERVAL_MS }, panelQueryClient).data;
}

export default function DevPanel({ apiUrl }) {
  const mails = useDevRoute(`${apiUrl}/dev/mail`)?.items.slice(0, 3) ?? [];
  const clock = useDevRoute(`${apiUrl}/dev/clock`);

  async function advanceClock(hourCount) {
    await axios.post(`${apiUrl}/dev/clock`, { advanceMs: hourCount * HOUR_MS });
    await appQueryClient.invalidateQueries();
  }

  return (
    <Card style={styles.panel}>
      <Section title="Demo accounts">
        {DEMO_ACCOUNTS.map(({ email, description }) => (
          <ListRow key={email} title={email} subtitle={description} />
        ))}
        <Typography variant="caption" color={colors.muted}>
          Any other address makes a new account.
        </Typography>
      </Section>
      <Section title="Latest sign-in codes">
        {mails.map((mail, index) => (
          <ListRow key={index} title={mail.subject} subtitle={mail.to} />
        ))}
        {mails.length === 0 && <Typography color={colors.secondary}>Ask for a code in the app.</Typography>}
      </Section>
      <Section title="Advance the clock">
        <Typography color={colors.secondary}>{clock && new Date(clock.now).toLocaleString()}</Typography>
        <Row>
          {ADVANCE_HOUR_COUNTS.map((hourCount) => (
            <Button
              key={hourCount}
              isCompact
              variant="secondary"
              label={`+${hourCount} h`}
              onPress={() => advanceClock(hourCount)}
            />
          ))}
        </Row>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: 320, gap: spacing.xl },
});
