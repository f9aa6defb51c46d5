import useAddToCalendar from '../../hooks/useAddToCalendar';
import useNow from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { formatDeviceStart, formatProgress, formatTimeRange } from '../../utils/timeFormats';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

/** When a session or event takes place, with "Add to calendar" while it is ahead. */
export default function TimeRow({ listing, calendarTitle }) {
  const now = useNow();
  const addToCalendar = useAddToCalendar();
  const { startAt, endAt, timezone, address, areaName, shareUrl, status } = listing;
  const isCancelled = status === 'cancelled';
  const calendarEntry = {
    title: calendarTitle,
    startAt,
    endAt,
    timezone,
    address: address ?? areaName,
    notes: shareUrl,
  };

  return (
    <ListRow
      icon="calendar-clock"
      title={formatTimeRange(listing, now)}
      subtitle={joinParts(!isCancelled && formatProgress(listing, now), formatDeviceStart(listing))}
      actions={
        !isCancelled &&
        now < new Date(endAt) && (
          <IconButton
            icon="calendar-plus"
            label="Add to calendar"
            color={colors.secondary}
            onPress={() => addToCalendar.mutate(calendarEntry)}
          />
        )
      }
    />
  );
}
