import { Column, Text } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { space } from '@/src/theme';

/** The name of a row of figures. A department's and a total's stand out, and what they add up is set in. */
export const RowName = ({ row }) => (
  <Column grow gap="none" style={useOffice() && row.inDepartment && { paddingLeft: space.lg }}>
    <Text variant={row.isDepartment || row.isTotal ? 'strong' : 'body'} lines={1}>
      {row.name}
    </Text>
    {row.remark}
  </Column>
);
