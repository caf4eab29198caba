import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { photoSource } from '../api/media.js';
import { useTheme } from '../theme/index.js';

/** The image at `uri`, or else the server's photo with this `handle`; `fallback` where it can't be had. */
export default function Photo({ uri, handle, label, style, fallback, onLoad }) {
  const colors = useTheme();
  const [failed, setFailed] = useState(null);
  const source = useMemo(() => uri ?? photoSource(handle), [uri, handle]);
  if (failed === source) return fallback;

  return (
    <Image
      source={source}
      accessibilityLabel={label}
      onLoad={onLoad}
      onError={() => setFailed(source)}
      style={[{ backgroundColor: colors.well }, style]}
    />
  );
}
