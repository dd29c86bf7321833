import { useState } from 'react';
import { TOUCH, colours, fonts, radius, space } from '@/src/theme';

const font = `14px ${fonts.regular}`;

const box = {
  flex: 1,
  minWidth: 0,
  height: TOUCH - 2,
  padding: `0 ${space.sm}px 0 ${space.md}px`,
  border: 0,
  borderRadius: radius.control,
  background: 'none',
  font,
};

const overBox = { position: 'absolute', left: space.md, pointerEvents: 'none', font };

/**
 * The browser's date box, for YYYY-MM-DD text. It has its own way of being cleared.
 * Its figures are in the computer's order, where 01/08 may be either month, so `words` cover them until it is used.
 */
export function DateInput({ label, value, words, min, max = '2099-12-31', onChange, onSubmit }) {
  const [inUse, setInUse] = useState(false);
  return (
    <>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={min}
        max={max}
        style={{ ...box, color: inUse ? colours.text : 'transparent' }}
        onFocus={() => setInUse(true)}
        onBlur={() => setInUse(false)}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && onSubmit?.()}
      />
      {!inUse && (
        <span aria-hidden style={{ ...overBox, color: value ? colours.text : colours.muted }}>
          {words}
        </span>
      )}
    </>
  );
}
