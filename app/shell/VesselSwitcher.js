import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { countOf } from '@/domain/describe';
import { VESSEL_STATUSES } from '@/domain/tables/fleet';
import { Dot, Icon, OptionSheet, Text, Touchable } from '@/src/components';
import { TOUCH, colours, outlined, space, vesselTones } from '@/src/theme';
import { useOpenRecord } from './useOpenRecord';

const ARCHIVED = 'archived';

const optionFor = ({ id, name, status, archived }) =>
  archived
    ? { value: id, label: `${name} (archived)`, tone: 'muted' }
    : { value: id, label: name, detail: VESSEL_STATUSES[status], tone: vesselTones[status] };

/** Keeps the vessel and the open record together. A link to a record moves to its vessel; gives the way to switch. */
function useSwitching({ vessel, vessels, onSelect }) {
  const { id, vesselIds, close } = useOpenRecord();
  const follow = useEffectEvent(() => {
    const itsVessel = vesselIds.find((vesselId) => vessels.some((each) => each.id === vesselId));
    if (vessel && itsVessel && !vesselIds.includes(vessel.id)) onSelect(itsVessel);
  });
  // The record may reach the device after the link does.
  const arrived = vesselIds.length > 0;
  useEffect(() => follow(), [id, arrived]);

  return (chosen) => {
    if (chosen !== 'all' && !vesselIds.includes(chosen)) close();
    onSelect(chosen);
  };
}

export function VesselSwitcher({ vessel, vessels, offerAll, onSelect }) {
  const [sheet, setSheet] = useState();
  const switchTo = useSwitching({ vessel, vessels, onSelect });
  const inService = vessels.filter((each) => !each.archived).map(optionFor);
  const archived = vessels.filter((each) => each.archived).map(optionFor);
  const all = {
    value: 'all',
    label: 'All vessels',
    detail: countOf(vessels.length, 'vessel'),
    tone: 'accent',
  };
  const options = [
    offerAll && all,
    ...inService,
    archived.length > 0 && {
      value: ARCHIVED,
      label: 'Archived vessels',
      detail: countOf(archived.length, 'vessel'),
      tone: 'muted',
    },
  ];
  const current = vessel ? optionFor(vessel) : all;
  const shared = { value: current.value, onClose: () => setSheet(undefined) };
  return (
    <>
      <Touchable
        label={`Switch vessel: ${current.label}`}
        onPress={() => setSheet('vessels')}
        style={styles.chip}
      >
        <Dot tone={current.tone} />
        <Text variant="strong" lines={1} maxFontSizeMultiplier={1.2} shrink>
          {current.label}
        </Text>
        <Icon name="chevron-down" size={16} tone="text" />
      </Touchable>
      {sheet === 'vessels' && (
        <OptionSheet
          title="Vessels"
          options={options.filter(Boolean)}
          onChange={(chosen) => (chosen === ARCHIVED ? setSheet(ARCHIVED) : switchTo(chosen))}
          {...shared}
        />
      )}
      {sheet === ARCHIVED && (
        <OptionSheet title="Archived vessels" options={archived} onChange={switchTo} {...shared} />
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
