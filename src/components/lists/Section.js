import { Children } from 'react';
import { Column } from '../layout';
import { Text } from '../Text';
import { SectionTitle } from './ListRow';

/** A heading over a few rows, or over the sentence `empty` when there are none. */
export const Section = ({ title, empty, children }) => (
  <Column gap="xs">
    <SectionTitle>{title}</SectionTitle>
    {Children.count(children) ? <Column gap="none">{children}</Column> : <Text tone="muted">{empty}</Text>}
  </Column>
);
