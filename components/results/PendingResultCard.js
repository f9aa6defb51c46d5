import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useNow from '../../hooks/useNow';
import { colors, spacing, withOpacity } from '../../styles/tokens';
import { formatStart } from '../../utils/timeFormats';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Typography from '../ui/Typography';
import { formatResultsDeadline } from './resultLabels';

function getPrompt({ action, isDisputed, viewerResult, gameName }) {
  if (action === 'confirm') {
    return viewerResult === 'win'
      ? { title: `Confirm your win at ${gameName}`, icon: 'trophy', color: colors.notice }
      : { title: `Confirm your result at ${gameName}`, icon: 'check-decagram', color: colors.heading };
  }
  return isDisputed
    ? { title: `Results disputed at ${gameName}`, icon: 'flag', color: colors.danger }
    : { title: `Record results for ${gameName}`, icon: 'clipboard-edit', color: colors.link };
}

/** `session` is an item of `GET /me/pending-results`. */
export default function PendingResultCard({ session }) {
  const navigation = useNavigation();
  const now = useNow();
  const { title, icon, color } = getPrompt(session);
  const routeName = session.action === 'record' ? 'RecordResults' : 'SessionDetail';

  return (
    <Card
      onPress={() => navigation.push(routeName, { sessionId: session.id })}
      style={[styles.card, { borderColor: withOpacity(color, 0.45), backgroundColor: withOpacity(color, 0.08) }]}
    >
      <Icon name={icon} size={26} color={color} />
      <Column isFlexible>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" color={colors.secondary}>
          {session.resultsDeadlineAt
            ? formatResultsDeadline(session.resultsDeadlineAt, now)
            : formatStart(session, now)}
        </Typography>
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
