import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, colours, ruled } from '@/src/theme';
import { Row } from './layout';
import { toOptions } from './options';
import { Count } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Tabs({ options, value, onChange }) {
  const tabs = toOptions(options);
  const crowded = !useOffice() && tabs.length > 4;
  // Where they do not all fit, the chosen one has to be among those in view.
  const strip = useRef();
  const nearEnd = tabs.findIndex((tab) => tab.value === value) > tabs.length / 2;
  const reveal = () => void (nearEnd && strip.current?.scrollToEnd({ animated: false }));
  useEffect(reveal, [nearEnd]);
  return (
    <View style={ruled}>
      <ScrollView ref={strip} onContentSizeChange={reveal} horizontal showsHorizontalScrollIndicator={false}>
        <Row gap={crowded ? 'md' : 'xl'} role="tablist">
          {tabs.map((tab) => {
            const selected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(tab.value)}
                style={[styles.tab, selected && styles.selectedTab]}
                hoverStyle={null}
              >
                <Text variant={selected ? 'strong' : 'body'} tone={selected ? 'accent' : 'muted'}>
                  {tab.label}
                </Text>
                <Count count={tab.count} />
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colours.accent },
});
