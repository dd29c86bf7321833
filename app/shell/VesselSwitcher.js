import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { countOf } from '@/domain/describe';
import { VESSEL_STATUSES } from '@/domain/tables/fleet';
import { Dot, Icon, OptionSheet, Text, Touchable } from '@/src/components';
import { TOUCH, colours, outlined, space, vesselTones } from '@/src/theme';

export function VesselSwitcher({ vessel, vessels, offerAll, onSelect }) {
  const [open, setOpen] = useState(false);
  const all = {
    value: 'all',
    label: 'All vessels',
    detail: countOf(vessels.length, 'vessel'),
    tone: 'accent',
  };
  const each = vessels.map(({ id, name, status }) => ({
    value: id,
    label: name,
    detail: VESSEL_STATUSES[status],
    tone: vesselTones[status],
  }));
  const current = each.find((option) => option.value === vessel?.id) ?? all;
  return (
    <>
      <Touchable label={`Switch vessel: ${current.label}`} onPress={() => setOpen(true)} style={styles.chip}>
        <Dot tone={current.tone} />
        <Text variant="strong" lines={1} maxFontSizeMultiplier={1.2} shrink>
          {current.label}
        </Text>
        <Icon name="chevron-down" size={16} tone="text" />
      </Touchable>
      {open && (
        <OptionSheet
          title="Vessels"
          options={offerAll ? [all, ...each] : each}
          value={current.value}
          onChange={onSelect}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outlined,
    backgroundColor: colours.raised,
    minHeight: TOUCH,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
