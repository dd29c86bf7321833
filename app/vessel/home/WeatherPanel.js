import { Linking } from 'react-native';
import { formatAge } from '@/domain/dates';
import { isWeatherStale, olderParts, readCredit, weatherInWords } from '@/domain/vessel/weather';
import { Column, Icon, Panel, Row, Text, Touchable } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useWeather } from '@/src/hooks/conditions';
import { TOUCH, space } from '@/src/theme';
import { WEATHER_PARTS, whyNoWeather } from '../Conditions';

const CREDIT_LINK = {
  minHeight: TOUCH,
  justifyContent: 'center',
  alignSelf: 'flex-start',
  marginVertical: -space.md,
};

function Credit({ words, url }) {
  const text = (
    <Text variant="small" tone={url ? 'accent' : 'muted'}>
      {words}
    </Text>
  );
  if (!url) return text;
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url)} style={CREDIT_LINK} hoverStyle={null}>
      {text}
    </Touchable>
  );
}

export function WeatherPanel({ vessel }) {
  const { snapshot, refreshing } = useWeather(vessel);
  const now = useNow();
  if (!snapshot) {
    return (
      <Panel title="Weather">
        <Text tone="muted">{whyNoWeather(refreshing)}</Text>
      </Panel>
    );
  }

  const words = weatherInWords(snapshot);
  const older = olderParts(snapshot, now);
  const outdated = isWeatherStale(snapshot, now) && !refreshing;
  const age = (
    <Text
      variant="small"
      tone={outdated ? 'caution' : undefined}
    >{`${outdated ? 'Last known' : 'Updated'} ${formatAge(snapshot.fetchedAt, now)}`}</Text>
  );
  return (
    <Panel title="Weather" aside={age}>
      <Row align="flex-start">
        {WEATHER_PARTS.map(({ part, label, icon }) => (
          <Column key={part} gap="none" grow>
            <Row gap="xs">
              <Icon name={icon} size={14} />
              <Text variant="small">{label}</Text>
            </Row>
            <Text variant="heading">{words[part]}</Text>
            {older[part] && (
              <Text variant="small" tone="caution">
                {older[part]}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {snapshot.credit && <Credit {...readCredit(snapshot.credit)} />}
    </Panel>
  );
}
