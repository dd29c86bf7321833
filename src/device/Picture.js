import { Image } from 'expo-image';

/** A picture on the device. The library's disk cache would keep a copy after its reader had lost access. */
export const Picture = ({ uri, alt, ...props }) => (
  <Image source={{ uri }} accessibilityLabel={alt} cachePolicy="memory" {...props} />
);
