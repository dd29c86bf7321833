import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

export function SearchBox({ label = 'Search', placeholder = label, value, onChange, style, ...props }) {
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={style}
      before={<Icon name="search-outline" />}
      after={value ? <IconButton icon="close" label="Clear" onPress={() => onChange('')} /> : null}
      {...props}
    />
  );
}
