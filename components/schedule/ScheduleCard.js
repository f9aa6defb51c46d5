import EventCard from '../events/EventCard';
import SessionCard from '../sessions/SessionCard';

export default function ScheduleCard({ listing }) {
  return listing.kind === 'event' ? <EventCard event={listing} /> : <SessionCard session={listing} />;
}
