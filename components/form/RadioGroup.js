import { colors } from '../../styles/tokens';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

/** For choices that need explaining. `options` holds `{value, label, icon, description}`. */
export default function RadioGroup({ options, value, onChange, label }) {
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.link : colors.muted;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            icon={option.icon}
            iconColor={color}
            title={option.label}
            subtitle={option.description}
            trailing={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Column>
  );
}
