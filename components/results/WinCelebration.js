import { useState } from 'react';
import useViewerId from '../../hooks/useViewerId';
import Celebration from './Celebration';

/** Celebrates when the viewer's win becomes confirmed while mounted, so that reopening a session replays nothing. */
export default function WinCelebration({ session }) {
  const viewerId = useViewerId();
  const isConfirmedWin = session.attendees.some(
    ({ user, result, confirmed }) => user.id === viewerId && result === 'win' && confirmed,
  );
  const [wasConfirmedOnMount] = useState(isConfirmedWin);

  return isConfirmedWin && !wasConfirmedOnMount ? <Celebration /> : null;
}
