import GameCover from '../ui/GameCover';

/** The game's cover, with a trophy for a competition. An event without a game type gets a calendar. */
export default function EventCover({ event, size }) {
  const fallbackIcon = event.gameType ? undefined : 'calendar-star';
  return (
    <GameCover
      name={event.gameName ?? event.title}
      gameType={event.gameType ?? 'other'}
      icon={event.eventKind === 'competition' ? 'trophy' : fallbackIcon}
      size={size}
    />
  );
}
