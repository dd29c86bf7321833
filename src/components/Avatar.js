import { StyleSheet, View } from 'react-native';
import { Picture } from '@/src/device/Picture';
import { useFile } from '@/src/hooks/files';
import { colours } from '@/src/theme';
import { Text } from './Text';

function initialsOf(name) {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1) ?? '']
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

function Portrait({ path }) {
  const { uri } = useFile(path);
  return uri ? <Picture uri={uri} alt="" recyclingKey={path} style={StyleSheet.absoluteFill} /> : null;
}

/** A person's photo, or their initials. It stands beside their name, so screen readers skip it. */
export function Avatar({ name = '', photoPath, size = 36 }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}>
      <Text
        variant="strong"
        tone="secondary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {photoPath ? <Portrait path={photoPath} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.line,
  },
});
