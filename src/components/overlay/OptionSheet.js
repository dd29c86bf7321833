import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { searchFor } from '@/domain/search';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { toOptions } from '../options';
import { SearchBox } from '../SearchBox';
import { Dot } from '../Tag';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const SEARCH_FROM = 13;
const MOST_SHOWN = 60;

/** Picks one of a list, and closes. A list too long to read has `searchFirst`. */
export function OptionSheet({ title, overline, options, value, searchFirst, onChange, onClose }) {
  const [query, setQuery] = useState('');
  const search = useRef();
  // Not `autoFocus`: in a browser, the sheet beneath would take that back.
  useEffect(() => {
    const timer = setTimeout(() => searchFirst && search.current?.focus());
    return () => clearTimeout(timer);
  }, [searchFirst]);
  const all = toOptions(options);
  const matches = searchFor(query);
  const named = all.filter((option) => matches(option.label));
  const found = [
    ...new Set([...named, ...all.filter((option) => matches(option.label, option.detail, option.keywords))]),
  ];
  function choose(option) {
    onClose();
    return onChange(option.value);
  }
  return (
    <Sheet title={title} overline={overline} onClose={onClose}>
      {all.length >= SEARCH_FROM && (
        <SearchBox
          value={query}
          ref={search}
          onChange={setQuery}
          onSubmitEditing={() => query && found[0] && choose(found[0])}
        />
      )}
      <View role="radiogroup" aria-label="Choices">
        {found.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.detail}
            icon={option.icon}
            leading={option.tone && <Dot tone={option.tone} />}
            trailing={option.value === value && <Icon name="checkmark" tone="accent" />}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {found.length === 0 && (
        <Text tone="secondary">
          {query ? 'Nothing matches. Try fewer letters.' : 'There is nothing to choose from yet.'}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="small">Search to find the other {found.length - MOST_SHOWN}.</Text>
      )}
    </Sheet>
  );
}
