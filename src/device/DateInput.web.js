import { TOUCH, colours, fonts, radius, space } from '@/src/theme';

const style = {
  flex: 1,
  minWidth: 0,
  height: TOUCH - 2,
  padding: `0 ${space.sm}px 0 ${space.md}px`,
  border: 0,
  borderRadius: radius.control,
  background: 'none',
  color: colours.text,
  font: `14px ${fonts.regular}`,
};

/** The browser's date box, for YYYY-MM-DD text. It has its own way of being cleared. */
export function DateInput({ label, value, min, max = '2099-12-31', onChange, onSubmit }) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      style={style}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit?.()}
    />
  );
}
