import Column from '../ui/Column';
import ListRow from '../ui/ListRow';

/** `facts` is a list from constants/policies.js. */
export default function FactList({ facts, iconColor }) {
  return (
    <Column gap="lg">
      {facts.map((fact) => (
        <ListRow key={fact.title} iconColor={iconColor} {...fact} />
      ))}
    </Column>
  );
}
