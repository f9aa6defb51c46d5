import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useNow from '../../hooks/useNow';
import { useAuthStore } from '../../state/authStore';
import { formatStart } from '../../utils/timeFormats';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Tag from '../ui/Tag';
import { getSessionTag } from './sessionLabels';

const COLLAPSED_DATE_COUNT = 3;

/** The remaining dates of a series. `dates` are session cards. */
export default function OtherDates({ dates }) {
  const navigation = useNavigation();
  const now = useNow();
  const viewerId = useAuthStore((state) => state.credentials?.accountId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDates = isExpanded ? dates : dates.slice(0, COLLAPSED_DATE_COUNT);
  if (dates.length === 0) {
    return null;
  }

  return (
    <Section title={`Other dates · ${dates.length}`}>
      <Card>
        {shownDates.map((date) => (
          <ListRow
            key={date.id}
            title={formatStart(date, now)}
            subtitle={`${date.goingCount} of ${date.maxSeats} going`}
            trailing={<Tag {...getSessionTag(date, viewerId)} />}
            onPress={() => navigation.push('SessionDetail', { sessionId: date.id })}
          />
        ))}
        {shownDates.length < dates.length && (
          <Button variant="link" label="Show all dates" onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </Section>
  );
}
