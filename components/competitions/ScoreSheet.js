import { MAX_GAME_COUNT } from '@tablemoot/schemas/competitions';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useCompetitionMutation from '../../hooks/competitions/useCompetitionMutation';
import { clearMatchResult, saveMatchResult } from '../../services/api/competitions';
import { spacing } from '../../styles/tokens';
import Stepper from '../form/Stepper';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Typography from '../ui/Typography';
import { formatScore } from './competitionLabels';

// `[wins, losses, draws]`, from the winner's side.
const WINNING_SCORES = [
  [2, 0, 0],
  [2, 1, 0],
  [1, 0, 0],
];
const DRAWN_SCORES = [
  [1, 1, 0],
  [1, 1, 1],
  [0, 0, 1],
  [0, 0, 3],
];

const toResultForA = ([wins, losses, draws]) => ({ winsA: wins, winsB: losses, draws });
const toResultForB = ([wins, losses, draws]) => ({ winsA: losses, winsB: wins, draws });
const isSameResult = (first, second) => ['winsA', 'winsB', 'draws'].every((field) => first[field] === second[field]);

/** Without `winner`, the scores are draws. */
function CommonScores({ winner, toResult, currentResult, isBusy, onSave }) {
  const title = winner ? `${winner.displayName} wins` : 'Draw';
  return (
    <Column gap="sm">
      <Row>
        {winner ? <Avatar user={winner} size={26} /> : <IconTile icon="equal" size={26} isRound />}
        <Typography variant="bodyStrong">{title}</Typography>
      </Row>
      <Row>
        {(winner ? WINNING_SCORES : DRAWN_SCORES).map((score) => (
          <Button
            key={score.join()}
            label={formatScore(...score)}
            aria-label={`${title} ${formatScore(...score)}`}
            variant={isSameResult(toResult(score), currentResult) ? 'primary' : 'secondary'}
            isCompact
            disabled={isBusy}
            onPress={() => onSave(toResult(score))}
            style={styles.score}
          />
        ))}
      </Row>
    </Column>
  );
}

function CustomScore({ match, isBusy, onSave }) {
  const [result, setResult] = useState(toResultForA([match.winsA ?? 0, match.winsB ?? 0, match.draws ?? 0]));
  const labelsByField = { winsA: match.playerA.displayName, winsB: match.playerB.displayName, draws: 'Drawn games' };
  return (
    <>
      {Object.entries(labelsByField).map(([field, label]) => (
        <Stepper
          key={field}
          label={label}
          min={0}
          max={MAX_GAME_COUNT}
          value={result[field]}
          onChange={(value) => setResult({ ...result, [field]: value })}
        />
      ))}
      <Button
        label="Save score"
        variant="commit"
        isBusy={isBusy}
        isDisabled={result.winsA + result.winsB + result.draws === 0}
        onPress={() => onSave(result)}
      />
    </>
  );
}

export default function ScoreSheet({ competition, match, onClose }) {
  const [isCustom, setIsCustom] = useState(false);
  const saving = useCompetitionMutation(competition.eventId, saveMatchResult, { onSuccess: onClose });
  const clearing = useCompetitionMutation(competition.eventId, clearMatchResult, { onSuccess: onClose });
  const canClear = match.winsA !== null && match.roundNumber === competition.roundCount;
  const saveProps = { isBusy: saving.isPending, onSave: (result) => saving.mutate({ matchId: match.id, result }) };
  const scoreProps = { ...saveProps, currentResult: saving.isPending ? saving.variables.result : match };

  return (
    <Sheet title={`Round ${match.roundNumber} · Table ${match.tableNumber}`} onClose={onClose}>
      {isCustom ? (
        <CustomScore match={match} {...saveProps} />
      ) : (
        <>
          <CommonScores winner={match.playerA} toResult={toResultForA} {...scoreProps} />
          <CommonScores winner={match.playerB} toResult={toResultForB} {...scoreProps} />
          <CommonScores toResult={toResultForA} {...scoreProps} />
          <Row style={styles.links}>
            <Button label="Other score" variant="link" onPress={() => setIsCustom(true)} />
            {canClear && (
              <Button
                label="Clear score"
                variant="link"
                isBusy={clearing.isPending}
                onPress={() => clearing.mutate(match.id)}
              />
            )}
          </Row>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  score: { flex: 1, paddingHorizontal: spacing.xs },
  links: { justifyContent: 'center' },
});
