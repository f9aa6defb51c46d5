import { colors } from '../../styles/tokens';
import Card from '../ui/Card';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Typography from '../ui/Typography';

const SKIP_REASONS = [
  { field: 'duplicateCount', icon: 'content-duplicate', title: 'Duplicates' },
  { field: 'expansionCount', icon: 'puzzle', title: 'Expansions' },
  { field: 'notOwnedCount', icon: 'heart-outline', title: 'Not marked as owned' },
];

function formatAddedCount(addedCount) {
  if (addedCount === 0) {
    return 'Nothing new to add';
  }
  return addedCount === 1 ? '1 game added' : `${addedCount.toLocaleString()} games added`;
}

export default function ImportSummary({ summary, fileName }) {
  return (
    <Column isFlexible>
      <EmptyState icon="check-bold" title={formatAddedCount(summary.addedCount)} message={`From ${fileName}`} />
      {summary.skippedCount > 0 && (
        <Section title={`Skipped · ${summary.skippedCount.toLocaleString()}`}>
          <Card>
            {SKIP_REASONS.filter(({ field }) => summary[field] > 0).map(({ field, icon, title }) => (
              <ListRow
                key={field}
                icon={icon}
                iconColor={colors.secondary}
                title={title}
                trailing={<Typography variant="heading">{summary[field].toLocaleString()}</Typography>}
              />
            ))}
          </Card>
        </Section>
      )}
    </Column>
  );
}
