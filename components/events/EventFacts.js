import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StyleSheet } from 'react-native';
import { GAME_TYPE_DETAILS } from '../../constants/gameTypes';
import { colors, spacing, surfaces } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

function FactChip({ icon, text }) {
  return (
    <Row style={styles.chip}>
      <Icon name={icon} size={16} color={colors.heading} />
      <Typography variant="captionStrong">{text}</Typography>
    </Row>
  );
}

export default function EventFacts({ event: { gameName, gameType, startAt, endAt, entryCap } }) {
  return (
    <Row isWrapping>
      {Boolean(gameName) && <FactChip icon={GAME_TYPE_DETAILS[gameType ?? 'other'].icon} text={gameName} />}
      <FactChip icon="timer-outline" text={formatDistanceStrict(endAt, startAt)} />
      <FactChip
        icon="account-multiple"
        text={entryCap ? `Up to ${formatCount(entryCap, 'player')}` : 'No entry limit'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { ...surfaces.control, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
