import { useState } from 'react';
import { Button } from '../Button';
import { Column } from '../layout';

const STEP = 100;

/** A list inside a Panel that may be long. It draws the `first` few `items` with `draw(item, index)`, and more on request. */
export function FirstFew({ items, first, draw }) {
  const [count, setCount] = useState(first);
  const left = items.length - count;
  return (
    <Column gap="none">
      {items.slice(0, count).map(draw)}
      {left > 0 && (
        <Button
          kind="quiet"
          label={`Show more (${left.toLocaleString('en-GB')})`}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </Column>
  );
}
