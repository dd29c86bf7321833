import { Row } from '../layout';
import { Panel } from '../Panel';
import { Tag } from '../Tag';
import { Text } from '../Text';

/** A change that did not hold, and why. */
export const ChangeCard = ({ title, label, tone, reason, children }) => (
  <Panel tone={tone}>
    <Row align="flex-start">
      <Text variant="strong" grow lines={3}>
        {title}
      </Text>
      <Tag label={label} tone={tone} />
    </Row>
    <Text variant="small">{reason}</Text>
    {children}
  </Panel>
);
