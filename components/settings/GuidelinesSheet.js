import { COMMUNITY_GUIDELINES } from '../../constants/policies';
import Card from '../ui/Card';
import Sheet from '../ui/Sheet';
import FactList from './FactList';
import SupportRow from './SupportRow';

export default function GuidelinesSheet({ onClose }) {
  return (
    <Sheet title="Community guidelines" onClose={onClose}>
      <FactList facts={COMMUNITY_GUIDELINES} />
      <Card>
        <SupportRow />
      </Card>
    </Sheet>
  );
}
