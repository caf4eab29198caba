export const BUILT_IN_CATEGORIES = [
  'Food',
  'Medicine',
  'Household',
  'Documents',
  'Subscriptions',
  'Drinks',
  'Cosmetics',
  'Insurance',
  'Vehicle',
  'Pets',
];

const PLAIN_ASCII = /^[ -~]*$/;
// Accents and vowel points only: in Indic scripts and kana a mark makes another word.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0640|\u00ad|\u200b|\ufe0f/g;
// prettier-ignore
const TYPED_AS = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ς: 'σ',
  '‘': "'", '’': "'", 'ʼ': "'", '“': '"', '”': '"', '„': '"', '–': '-', '—': '-', '‐': '-',
};
const HARD_TO_TYPE = new RegExp(`[${Object.keys(TYPED_AS).join('')}]`, 'g');

/** Text as it is compared: without case, accents, keyboard differences or spare spaces. */
export function fold(text) {
  const plain = PLAIN_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(HARD_TO_TYPE, (letter) => TYPED_AS[letter]);
  return plain.replace(/\s+/g, ' ').trim();
}

/** The spelling already in use, so that "fridge " joins "Fridge". */
export function matchLabel(text, known) {
  const key = fold(text);
  return known.find((label) => fold(label) === key) ?? text.trim();
}
