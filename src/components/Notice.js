import { StyleSheet } from 'react-native';
import { outlined, space, tinted } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const NOTICE_ICONS = { accent: 'information-circle-outline', good: 'checkmark-circle-outline' };

/** A sentence that needs attention, with perhaps a button that deals with it. */
export function Notice({ tone = 'caution', action, children }) {
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, tinted(tone)]}>
      <Icon name={NOTICE_ICONS[tone] ?? 'alert-circle-outline'} tone={tone} />
      <Text grow style={styles.sentence}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { ...outlined, paddingHorizontal: space.md },
  sentence: { paddingVertical: 10, fontSize: 13 },
});
