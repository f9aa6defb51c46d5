import Chip from '../ui/Chip';
import Row from '../ui/Row';

/** `options` holds `{value, label, icon?}`. With `isMultiple`, `value` is an array. */
export default function ChipGroup({ options, value, onChange, label, isMultiple = false }) {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);
  const toggleValue = (option) =>
    isSelected(option) ? value.filter((item) => item !== option.value) : [...value, option.value];

  return (
    <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={isSelected(option)}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected(option)}
          onPress={() => onChange(isMultiple ? toggleValue(option) : option.value)}
        />
      ))}
    </Row>
  );
}
