import { ScrollView, StyleSheet, View } from 'react-native';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useGoBack } from '@/src/hooks/navigation';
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

function BackButton() {
  const goBack = useGoBack();
  return goBack ? <IconButton icon="arrow-back" label="Back" onPress={goBack} style={styles.back} /> : null;
}

/**
 * `main` is the main action, `{ label, icon, onPress }`: a button in the office, under the thumb on a phone.
 * A page that no menu leads to asks for a `back` button.
 */
export function Page({ overline, title, actions, main, tabs, back, children }) {
  const office = useOffice();
  return (
    <View style={styles.page} role="main">
      <View style={{ paddingHorizontal: useGutter(), paddingTop: office ? space.lg : space.md }}>
        <Row style={!tabs && styles.aboveContent}>
          {back && <BackButton />}
          <View style={styles.page}>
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
  aboveContent: { paddingBottom: space.xs },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  body: { gap: space.md, flexGrow: 1 },
});
