import { Image } from 'react-native';

/** The app's icon. */
export default function BellMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/badge.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
