import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useRoundActions from '../../hooks/competitions/useRoundActions';
import useNow from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { formatStart } from '../../utils/timeFormats';
import Footer from '../layout/Footer';
import Button from '../ui/Button';
import MenuButton from '../ui/MenuButton';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import { formatCheckInProgress, formatOutstandingTables, formatRoundProgress } from './competitionLabels';

/** The next step as the main button, and the other allowed steps in a menu. */
export default function OrganiserFooter({ competition, onProgress }) {
  const navigation = useNavigation();
  const now = useNow();
  const actions = useRoundActions(competition, onProgress);
  const { eventId, roundCount, suggestedRoundCount, hasStarted } = competition;
  const { canPairNextRound, canEditRound, canFinish } = competition;
  const isFinishNext = roundCount >= suggestedRoundCount || (canFinish && !canPairNextRound);

  const pairAction = { label: `Pair round ${roundCount + 1}`, icon: 'tournament', onPress: actions.pairNextRound };
  const finishAction = { label: 'Finish competition', icon: 'flag-checkered', onPress: actions.confirmFinish };
  const menuActions = [
    isFinishNext && canPairNextRound && pairAction,
    canEditRound && { label: `Pair round ${roundCount} again`, icon: 'shuffle', onPress: actions.confirmReplaceRound },
    (canEditRound || canPairNextRound) && {
      label: `Set round ${canEditRound ? roundCount : roundCount + 1} by hand`,
      icon: 'swap-vertical',
      onPress: () => navigation.push('ManualPairing', { eventId }),
    },
    !isFinishNext && canFinish && finishAction,
    canEditRound && {
      label: `Undo round ${roundCount}`,
      icon: 'undo',
      isDestructive: true,
      onPress: actions.confirmUndoRound,
    },
  ];

  return (
    <Footer>
      <Typography role="status" variant="captionStrong" color={colors.secondary} align="center">
        {roundCount > 0
          ? joinParts(formatRoundProgress(competition), formatOutstandingTables(competition))
          : formatCheckInProgress(competition)}
      </Typography>
      <Row>
        <Button
          {...(isFinishNext ? finishAction : pairAction)}
          {...(!hasStarted && { label: `Starts ${formatStart(competition, now)}`, icon: 'clock-outline' })}
          variant={isFinishNext ? 'commit' : 'primary'}
          isDisabled={isFinishNext ? !canFinish : !canPairNextRound}
          isBusy={actions.isBusy}
          style={styles.mainButton}
        />
        <MenuButton title="Round options" label="Round options" variant="filled" actions={menuActions} />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
