import Column from './Column';
import SectionHeading from './SectionHeading';

export default function Section({ title, action, children }) {
  return (
    <Column gap="sm">
      <SectionHeading title={title} action={action} />
      {children}
    </Column>
  );
}
