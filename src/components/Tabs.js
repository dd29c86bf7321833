import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, colours, ruled } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { toOptions } from './options';
import { OptionSheet } from './overlay/OptionSheet';
import { Count } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Tab({ label, count, icon, selected, onPress }) {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, selected && styles.selectedTab]}
      hoverStyle={null}
    >
      <Text variant={selected ? 'strong' : 'body'} tone={tone}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Count count={count} />
    </Touchable>
  );
}

/** With `most`, the rest wait behind "More". */
export function Tabs({ options, value, most = Infinity, onChange }) {
  const all = toOptions(options);
  const [tabs, others] = [all.slice(0, most), all.slice(most)];
  const [open, setOpen] = useState(false);
  const crowded = !useOffice() && all.length > 4;
  // Where they do not all fit, the chosen one has to be among those in view.
  const strip = useRef();
  const nearEnd = all.findIndex((tab) => tab.value === value) > tabs.length / 2;
  const reveal = () => void (nearEnd && strip.current?.scrollToEnd({ animated: false }));
  useEffect(reveal, [nearEnd]);
  return (
    <View style={ruled}>
      <ScrollView ref={strip} onContentSizeChange={reveal} horizontal showsHorizontalScrollIndicator={false}>
        <Row gap={crowded ? 'md' : 'xl'} role="tablist">
          {tabs.map((tab) => (
            <Tab
              key={tab.value}
              label={tab.label}
              count={tab.count}
              selected={tab.value === value}
              onPress={() => onChange(tab.value)}
            />
          ))}
          {others.length > 0 && (
            <Tab
              label="More"
              icon="chevron-down"
              selected={others.some((tab) => tab.value === value)}
              onPress={() => setOpen(true)}
            />
          )}
        </Row>
      </ScrollView>
      {open && (
        <OptionSheet
          title="More"
          options={others}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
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
