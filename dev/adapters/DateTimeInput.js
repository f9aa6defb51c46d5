import { colors, radii, textStyles } from '../../styles/tokens';

const INPUT_STYLE = {
  height: 40,
  padding: '0 8px',
  border: `1px solid ${colors.raised}`,
  borderRadius: radii.tag + 2,
  background: colors.inset,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: textStyles.bodyStrong.fontFamily,
  fontSize: 14,
};

export default function DateTimeInput({ mode, value, onChange, label }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
