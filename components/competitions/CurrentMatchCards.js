import { useCurrentMatches } from '../../hooks/competitions/competitionQueries';
import CurrentMatchCard from './CurrentMatchCard';

export default function CurrentMatchCards() {
  const matches = useCurrentMatches().data?.items ?? [];
  return matches.map((match) => <CurrentMatchCard key={match.eventId} match={match} />);
}
