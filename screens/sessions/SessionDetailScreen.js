import DetailLayout from '../../components/layout/DetailLayout';
import QueryScreen from '../../components/layout/QueryScreen';
import ShareButton from '../../components/listings/ShareButton';
import TimeRow from '../../components/listings/TimeRow';
import JoinRequests from '../../components/sessions/JoinRequests';
import SeatsCard from '../../components/sessions/SeatsCard';
import SessionFooter from '../../components/sessions/SessionFooter';
import SessionMenu from '../../components/sessions/SessionMenu';
import SessionPlaceRow from '../../components/sessions/SessionPlaceRow';
import SessionTags from '../../components/sessions/SessionTags';
import Banner from '../../components/ui/Banner';
import Column from '../../components/ui/Column';
import GameCover from '../../components/ui/GameCover';
import Section from '../../components/ui/Section';
import Typography from '../../components/ui/Typography';
import UserRow from '../../components/ui/UserRow';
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
          {session.status === 'cancelled' && (
            <Banner icon="calendar-remove" color={colors.danger} message="This session was cancelled" />
          )}
          <Column gap="sm">
            <TimeRow listing={session} calendarTitle={session.gameName} />
            <SessionPlaceRow session={session} />
          </Column>
          <JoinRequests session={session} />
          <SeatsCard session={session} />
          {Boolean(session.description) && (
            <Section title="About">
              <Typography color={colors.secondary}>{session.description}</Typography>
            </Section>
          )}
          <UserRow user={session.host} title={`Hosted by ${session.host.displayName}`} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
