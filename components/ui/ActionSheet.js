import { colors } from '../../styles/tokens';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** `actions` holds `{label, icon, onPress, isDestructive?}`; falsy entries are skipped. */
export default function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.filter(Boolean).map(({ label, icon, onPress, isDestructive }) => (
        <ListRow
          key={label}
          icon={icon}
          iconColor={isDestructive ? colors.danger : colors.link}
          title={label}
          titleColor={isDestructive ? colors.danger : colors.text}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
