import SeatingEditor from '../../components/competitions/SeatingEditor';
import QueryScreen from '../../components/layout/QueryScreen';
import Screen from '../../components/layout/Screen';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useRoster, useRounds } from '../../hooks/competitions/competitionQueries';
import { buildSeats } from '../../utils/seating';

/** The latest round while it has no result, and otherwise the next one. */
function findEditableRound(rounds) {
  const latestRound = rounds.at(-1);
  const isUnplayed = latestRound?.matches.every((match) => match.winsA === null);
  return isUnplayed ? latestRound : { roundNumber: rounds.length + 1, matches: [] };
}

export default function ManualPairingScreen({ route }) {
  const { eventId } = route.params;
  const roundsQuery = useRounds(eventId);
  const rosterQuery = useRoster(eventId);

  function renderScreen({ items: rounds }) {
    const { roundNumber, matches } = findEditableRound(rounds);
    return (
      <Screen title={`Set round ${roundNumber}`}>
        <QueryBoundary query={rosterQuery}>
          {(roster) => {
            const seats = buildSeats(roster.items, matches);
            return (
              <SeatingEditor
                // A change to the players or the round on the server restarts the draft.
                key={seats.map((user) => user.id).join()}
                eventId={eventId}
                roundNumber={roundNumber}
                initialSeats={seats}
                earlierMatches={rounds.slice(0, roundNumber - 1).flatMap((round) => round.matches)}
              />
            );
          }}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <QueryScreen query={roundsQuery} title="Set pairings">
      {renderScreen}
    </QueryScreen>
  );
}
