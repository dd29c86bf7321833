import { PixelRatio } from 'react-native';

/** Whether the phone's text is set so large that what stood side by side needs a line of its own. */
export const hasLargeText = () => PixelRatio.getFontScale() > 1.2;
