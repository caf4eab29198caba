import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../theme/index.js';

// The screenful in sight, and two on either side.
const SCREENFULS = 5;

/** Fills a `Screen` that does not scroll, and draws only the cards near the ones in sight. */
export default function CardList({ contentContainerStyle, ...props }) {
  return (
    <FlatList
      windowSize={SCREENFULS}
      contentContainerStyle={[styles.cards, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs } });
