import DetailLayout from '../../components/layout/DetailLayout';
import QueryScreen from '../../components/layout/QueryScreen';
import ShareButton from '../../components/listings/ShareButton';
import TimeRow from '../../components/listings/TimeRow';
import ResultsCard from '../../components/results/ResultsCard';
import WinCelebration from '../../components/results/WinCelebration';
import AttendeeLinks from '../../components/sessions/AttendeeLinks';
import JoinRequests from '../../components/sessions/JoinRequests';
import OtherDates from '../../components/sessions/OtherDates';
import SeatsCard from '../../components/sessions/SeatsCard';
import SessionFooter from '../../components/sessions/SessionFooter';
import SessionMenu from '../../components/sessions/SessionMenu';
import SessionOrganisers from '../../components/sessions/SessionOrganisers';
import SessionPlaceRow from '../../components/sessions/SessionPlaceRow';
import SessionStatusBanner from '../../components/sessions/SessionStatusBanner';
import SessionTags from '../../components/sessions/SessionTags';
import Column from '../../components/ui/Column';
import GameCover from '../../components/ui/GameCover';
import Section from '../../components/ui/Section';
import Typography from '../../components/ui/Typography';
import useSession from '../../hooks/sessions/useSession';
import { colors } from '../../styles/tokens';

export default function SessionDetailScreen({ route }) {
  const sessionQuery = useSession(route.params.sessionId);

  return (
    <QueryScreen query={sessionQuery} title="Session">
      {(session) => (
        <DetailLayout
          query={sessionQuery}
          cover={<GameCover name={session.gameName} gameType={session.gameType} />}
          tags={<SessionTags session={session} />}
          title={session.gameName}
          actions={
            <>
              <ShareButton text={`Join me for ${session.gameName} on Tablemoot`} url={session.shareUrl} />
              <SessionMenu session={session} />
            </>
          }
          footer={<SessionFooter session={session} />}
        >
          <SessionStatusBanner session={session} />
          <Column gap="sm">
            <TimeRow listing={session} calendarTitle={session.gameName} />
            <SessionPlaceRow session={session} />
          </Column>
          <JoinRequests session={session} />
          {session.resultsSavedAt ? <ResultsCard session={session} /> : <SeatsCard session={session} />}
          <AttendeeLinks session={session} />
          {Boolean(session.description) && (
            <Section title="About">
              <Typography color={colors.secondary}>{session.description}</Typography>
            </Section>
          )}
          <SessionOrganisers session={session} />
          <OtherDates dates={session.otherDates} />
          <WinCelebration session={session} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
