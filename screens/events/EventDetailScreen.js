import CompetitionSection from '../../components/competitions/CompetitionSection';
import EntrantsCard from '../../components/events/EntrantsCard';
import EventCover from '../../components/events/EventCover';
import EventFacts from '../../components/events/EventFacts';
import EventFooter from '../../components/events/EventFooter';
import { EVENT_KIND_LABELS } from '../../components/events/eventLabels';
import EventMenu from '../../components/events/EventMenu';
import EventStatusBanner from '../../components/events/EventStatusBanner';
import OrganiserRow from '../../components/events/OrganiserRow';
import DetailLayout from '../../components/layout/DetailLayout';
import QueryScreen from '../../components/layout/QueryScreen';
import AddressRow from '../../components/listings/AddressRow';
import ShareButton from '../../components/listings/ShareButton';
import TimeRow from '../../components/listings/TimeRow';
import Column from '../../components/ui/Column';
import Section from '../../components/ui/Section';
import Tag from '../../components/ui/Tag';
import Typography from '../../components/ui/Typography';
import { GAME_TYPE_DETAILS } from '../../constants/gameTypes';
import useEvent from '../../hooks/events/useEvent';
import useAreaCaption from '../../hooks/places/useAreaCaption';
import { colors, gameTypeColors } from '../../styles/tokens';

function EventTags({ event: { eventKind, gameType } }) {
  return (
    <>
      <Tag label={EVENT_KIND_LABELS[eventKind]} color={colors.text} />
      {gameType && <Tag label={GAME_TYPE_DETAILS[gameType].label} color={gameTypeColors[gameType].accent} />}
    </>
  );
}

function EventRows({ event }) {
  const areaCaption = useAreaCaption(event);
  return (
    <Column gap="sm">
      <TimeRow listing={event} calendarTitle={event.title} />
      <AddressRow address={event.address} subtitle={areaCaption} />
      <OrganiserRow event={event} />
    </Column>
  );
}

export default function EventDetailScreen({ route }) {
  const eventQuery = useEvent(route.params.eventId);

  return (
    <QueryScreen query={eventQuery} title="Event">
      {(event) => (
        <DetailLayout
          query={eventQuery}
          cover={<EventCover event={event} />}
          tags={<EventTags event={event} />}
          title={event.title}
          actions={
            <>
              <ShareButton text={`${event.title} by ${event.organiserName}, on Tablemoot`} url={event.shareUrl} />
              <EventMenu event={event} />
            </>
          }
          footer={<EventFooter event={event} />}
        >
          {event.eventKind === 'competition' && <CompetitionSection event={event} />}
          <EventStatusBanner event={event} />
          <EventFacts event={event} />
          <EventRows event={event} />
          <EntrantsCard event={event} />
          {Boolean(event.description) && (
            <Section title="About">
              <Typography color={colors.secondary}>{event.description}</Typography>
            </Section>
          )}
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
