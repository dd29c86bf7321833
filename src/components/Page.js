import { ScrollView, StyleSheet, View } from 'react-native';
import { hasLargeText } from '@/src/device/textSize';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { space } from '@/src/theme';
import { Button, FloatingButton, IconButton } from './Button';
import { Row } from './layout';
import { Tabs } from './Tabs';
import { Text } from './Text';

const CLEAR_OF_FLOATING_BUTTON = 88;

/** The padding of whatever scrolls in a page. */
export const usePagePadding = () => ({
  paddingHorizontal: useGutter(),
  paddingTop: space.md,
  paddingBottom: useOffice() ? space.xl : CLEAR_OF_FLOATING_BUTTON,
});

/** A page's scrolling content, where that is not a List or a Table. */
export function PageBody({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.body, usePagePadding()]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * `main` is the main action, `{ label, icon, onPress }`: a button in the office, under the thumb on a phone.
 * A page that no menu leads to has `onBack`, for a back arrow.
 */
export function Page({ overline, title, actions, main, tabs, onBack, children }) {
  const office = useOffice();
  return (
    <View style={styles.page} role="main">
      <View style={{ paddingHorizontal: useGutter(), paddingTop: office ? space.lg : space.md }}>
        <Row wrap={hasLargeText()} style={!tabs && styles.aboveContent}>
          {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} style={styles.back} />}
          <View style={[styles.page, hasLargeText() && styles.wideTitle]}>
            <Text variant="overline" lines={1}>
              {overline}
            </Text>
            <Text variant="title" role="heading" aria-level={1} lines={2}>
              {title}
            </Text>
          </View>
          {actions}
          {office && main && <Button kind="primary" icon="add" {...main} />}
        </Row>
        {tabs && <Tabs {...tabs} />}
      </View>
      {children}
      {!office && main && <FloatingButton {...main} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  wideTitle: { minWidth: '80%' },
  aboveContent: { paddingBottom: space.xs },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  body: { gap: space.md, flexGrow: 1 },
});
