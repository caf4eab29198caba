import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { photoSource } from '../api/media.js';
import { useTheme } from '../theme/index.js';

/** The image at `uri`, or else the server's photo with this `handle`; `fallback` where it can't be had. */
export default function Photo({ uri, handle, label, size, radius, fallback }) {
  const colors = useTheme();
  const [failed, setFailed] = useState(null);
  const source = useMemo(() => uri ?? photoSource(handle), [uri, handle]);
  if (failed === source) return fallback;

  return (
    <Image
      source={source}
      recyclingKey={handle}
      accessibilityLabel={label}
      onError={() => setFailed(source)}
      style={{ width: size, height: size, borderRadius: radius, backgroundColor: colors.well }}
    />
  );
}
