import { useFonts } from 'expo-font';
import { Column, ErrorState } from '@/src/components';
import { FONT_FILES } from '@/src/fonts';
import { colours } from '@/src/theme';

export function MissingSettings({ names }) {
  useFonts(FONT_FILES);
  return (
    <Column grow style={{ backgroundColor: colours.ground }}>
      <ErrorState
        title="This build has no back end"
        text={`Set ${names.join(', ')} in .env, and build again.`}
      />
    </Column>
  );
}
