import { useState } from 'react';
import { useStandings } from '../../hooks/competitions/competitionQueries';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import QueryList from '../ui/QueryList';
import SectionHeading from '../ui/SectionHeading';
import { formatRoundProgress } from './competitionLabels';
import { competitionStyles } from './competitionStyles';
import Podium from './Podium';
import StandingRow from './StandingRow';
import TieBreakerSheet from './TieBreakerSheet';

export default function StandingsTab({ competition }) {
  const query = useStandings(competition.eventId);
  // Null while closed. Without a `userId`, the sheet only explains.
  const [sheet, setSheet] = useState(null);
  const viewerId = competition.viewerStanding?.user.id;
  const isFinished = competition.status === 'finished';

  const header = competition.roundCount > 0 && (
    <Column gap="lg" style={competitionStyles.listHeader}>
      {isFinished && <Podium leaders={competition.leaders} viewerId={viewerId} />}
      <SectionHeading
        title={isFinished ? 'Final standings' : formatRoundProgress(competition)}
        action={{ label: 'How ties are broken', onPress: () => setSheet({}) }}
      />
    </Column>
  );

  return (
    <>
      <QueryList
        query={query}
        header={header || null}
        keyExtractor={(standing) => standing.user.id}
        renderRow={(standing) => (
          <StandingRow
            standing={standing}
            isViewer={standing.user.id === viewerId}
            onPress={() => setSheet({ userId: standing.user.id })}
          />
        )}
        emptyState={<EmptyState icon="podium" title="No standings yet" message="They appear with round 1." />}
      />
      {sheet && (
        <TieBreakerSheet
          standing={query.data?.items.find((standing) => standing.user.id === sheet.userId)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
