import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './theme';

export const FONT_FILES = {
  [fonts.regular]: IBMPlexSans_400Regular,
  [fonts.semibold]: IBMPlexSans_600SemiBold,
  [fonts.bold]: IBMPlexSans_700Bold,
  [fonts.mono]: JetBrainsMono_500Medium,
  ...Ionicons.font,
};
