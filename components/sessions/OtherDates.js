import { useNavigation } from '@react-navigation/native';
import useNow from '../../hooks/useNow';
import useViewerId from '../../hooks/useViewerId';
import { formatStart } from '../../utils/timeFormats';
import CollapsedList from '../listings/CollapsedList';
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
  const viewerId = useViewerId();
  if (dates.length === 0) {
    return null;
  }

  return (
    <Section title={`Other dates · ${dates.length}`}>
      <Card>
        <CollapsedList
          items={dates}
          collapsedCount={COLLAPSED_DATE_COUNT}
          renderItem={(date) => (
            <ListRow
              key={date.id}
              title={formatStart(date, now)}
              subtitle={`${date.goingCount} of ${date.maxSeats} going`}
              trailing={<Tag {...getSessionTag(date, viewerId)} />}
              onPress={() => navigation.push('SessionDetail', { sessionId: date.id })}
            />
          )}
        />
      </Card>
    </Section>
  );
}
