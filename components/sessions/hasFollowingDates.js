/** Whether a change with scope 'following' would cover more than `session` itself. */
export default function hasFollowingDates(session) {
  return session.otherDates.some(({ startAt, status }) => startAt > session.startAt && status === 'scheduled');
}
