import { fold } from './labels.js';

const MOST_SUGGESTIONS = 8;

/** The values that `items` have in a text field, most used first. */
export function labelsInUse(items, field) {
  const counts = new Map();
  for (const { [field]: label } of items) if (label) counts.set(label, (counts.get(label) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

/** Labels to offer for `text`: those that start with it, then those that contain it. A finished label offers all. */
export function suggestLabels(text, known) {
  const byKey = new Map();
  for (const label of known) if (!byKey.has(fold(label))) byKey.set(fold(label), label);

  const typed = fold(text);
  const keys = [...byKey.keys()];
  const matches = [
    ...keys.filter((key) => key.startsWith(typed)),
    ...keys.filter((key) => key.includes(typed)),
  ];
  const firstFew = keys.slice(0, MOST_SUGGESTIONS);
  // Chips keep their places when one of them is tapped.
  const offered = firstFew.includes(typed) && matches.every((key) => key === typed) ? firstFew : matches;
  return [...new Set(offered)].slice(0, MOST_SUGGESTIONS).map((key) => byKey.get(key));
}
