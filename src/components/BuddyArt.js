import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { LIGHT } from '../theme/palettes.js';

// A drawing keeps its colours in the dark theme.
const { brand, brandArt, brandEdge, soonArt, text: ink } = LIGHT;

const BODY = 'M40 26c16 0 28 14 28 28 0 13-11 21-28 21s-28-8-28-21c0-14 12-28 28-28z';
const LEAF = 'M0 0c1-9 8-14 18-13 0 9-7 15-18 13z';
const TEAR = 'M54 54l3 5a3.5 3.5 0 1 1-6 0z';

const LOOKS = {
  happy: { leafTilt: -18, face: 'M26 50q4-6 8 0M46 50q4-6 8 0M33 57q7 9 14 0' },
  content: { leafTilt: 6, face: 'M30 47v3M50 47v3M35 59q5 3 10 0' },
  sad: { leafTilt: 48, face: 'M30 50v2M50 50v2M25 45l7-3M55 45l-7-3M35 63q5-5 10 0' },
};

/** A sprouting seed, whose leaves rise and droop with its mood. The text beside it names the mood. */
export default function BuddyArt({ mood, size = 72 }) {
  const { leafTilt, face } = LOOKS[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 80 80">
        <Path d="M40 28V18" stroke={brand} strokeWidth={3} strokeLinecap="round" />
        <Path d={LEAF} fill={brandArt} transform={`translate(40 19) rotate(${leafTilt})`} />
        <Path d={LEAF} fill={brand} transform={`translate(40 20) scale(-0.8 0.8) rotate(${leafTilt})`} />
        <Path d={BODY} fill={brandEdge} stroke={brandArt} strokeWidth={2} />
        <Path d={face} fill="none" stroke={ink} strokeWidth={3} strokeLinecap="round" />
        {mood === 'sad' ? (
          <Path d={TEAR} fill={LIGHT.card} />
        ) : (
          <G fill={soonArt} opacity={0.4}>
            <Ellipse cx={23} cy={57} rx={4} ry={3} />
            <Ellipse cx={57} cy={57} rx={4} ry={3} />
          </G>
        )}
      </Svg>
    </View>
  );
}
