import { useState } from 'react';
import { useRounds } from '../../hooks/competitions/competitionQueries';
import ChipGroup from '../form/ChipGroup';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import QueryList from '../ui/QueryList';
import SectionHeading from '../ui/SectionHeading';
import { competitionStyles } from './competitionStyles';
import MatchCard from './MatchCard';
import ScoreSheet from './ScoreSheet';

/** The viewer's own table comes first. */
function sortMatches(matches, viewerId) {
  const isViewerMatch = (match) => [match.playerAId, match.playerBId].includes(viewerId);
  return [...matches].sort((first, second) => isViewerMatch(second) - isViewerMatch(first));
}

export default function PairingsTab({ competition }) {
  const query = useRounds(competition.eventId);
  const [selectedRoundNumber, setSelectedRoundNumber] = useState(null);
  const [editedMatchId, setEditedMatchId] = useState(null);
  const viewerId = competition.viewerStanding?.user.id;
  const rounds = query.data?.items ?? [];
  const round = rounds.find(({ roundNumber }) => roundNumber === selectedRoundNumber) ?? rounds.at(-1);
  const matches = round?.matches ?? [];
  const editedMatch = matches.find((match) => match.id === editedMatchId);
  const playedMatches = matches.filter((match) => match.playerB);
  const resultCount = playedMatches.filter((match) => match.winsA !== null).length;

  const header = round && (
    <Column gap="md" style={competitionStyles.listHeader}>
      <ChipGroup
        label="Round"
        options={rounds.map(({ roundNumber }) => ({ value: roundNumber, label: `Round ${roundNumber}` }))}
        value={round.roundNumber}
        onChange={setSelectedRoundNumber}
      />
      <SectionHeading title={`Results in: ${resultCount} of ${playedMatches.length}`} />
    </Column>
  );

  return (
    <>
      <QueryList
        query={query}
        header={header}
        getRows={() => sortMatches(matches, viewerId)}
        renderRow={(match) => (
          <MatchCard
            match={match}
            viewerId={viewerId}
            onPress={competition.canManage && match.playerB ? () => setEditedMatchId(match.id) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="tournament"
            title="No pairings yet"
            message={
              competition.canManage
                ? 'Check the players in, then pair round 1.'
                : 'The tables appear here when the organiser pairs round 1.'
            }
          />
        }
      />
      {editedMatch && (
        <ScoreSheet competition={competition} match={editedMatch} onClose={() => setEditedMatchId(null)} />
      )}
    </>
  );
}
