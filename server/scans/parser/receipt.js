// A line counts as the till's own only when it holds nothing else, so "Cashews" and "Total yogurt" are products.
const FILLER =
  'grand|net|due|to|pay|amount|order|sales?|items?|incl?|eur|gbp|usd|ttc|your|paid|by|payment|tend(?:er(?:ed)?)?|purchase|of|rate|state|local|x+|[a-d]';
const onlyWords = (words) => new RegExp(`^(?:${FILLER}){0,3}(?:(?:${words})(?:${FILLER}){0,3}){1,3}$`);

const TOTAL = onlyWords(
  '(?:sub)?tota[l1i]|balance|amountdue|topay|summe|zwischensumme|gesamt|zuzahlen|apayer',
);
const PAYMENT = onlyWords(
  'cash|change|card|visa|mastercard|amex|debit|credit|contactless|eftpos|bargeld|r[uü]ckgeld|kartenzahlung|especes',
);
const CHARGE = onlyWords(
  'tax|vat|gst|hst|pst|mwst|tva|iva|tip|service|charge|delivery|rounding|carrier|bag|fee',
);
const ADJUSTMENT =
  /discount|coupon|saving|yousaved|voucher|promo|multibuy|loyalty|points|deposit|pfand|rabatt|regularprice/;
// "EXP 03.27" looks like a priced line.
const EXPIRY = /^(?:exp(?:iry|ires)?|bbe|mhd|useby|bestbefore(?:end)?)$/;

// The recognizer has no pound sign and reads one as f, E or L.
const AMOUNT = '(?:[£$€]\\s?|(?<![a-z])[fel])?(\\d{1,4}[.,]\\s?\\d\\d)';
const PRICED = new RegExp(
  `^(.*?)(?<![\\d.,/:])(-\\s?)?${AMOUNT}(-)?(?:\\s?(?:€|eur))?(?:\\s?[a-z*]{1,2}(?<!g|ml|l|oz|lb)|\\s[012])?$`,
  'i',
);
const RATE = new RegExp(
  `(?<![\\d.,])(\\d{1,3}(?:[.,]\\d{1,3})?)\\s*(kg|lb|stk)?\\s*[x×@*]\\s*${AMOUNT}(?:\\s*(?:€|eur)?\\s*(?:/\\s*\\w+|each|ea))?`,
  'i',
);
const LEADING_COUNT = /^([1-9]\d?)(?:\s*[x×*]\s*|\s+(?!(?:pk|pack|pints?|kg|g|ml|l|lb|oz)\b))(?=\p{L}{2})/iu;
const JOINED_COUNT = /^([1-9])(?=\p{Lu}\p{Ll}{3})/u;
const TRAILING_COUNT = /\s[x×]\s?([1-9]\d?)$/i;
const ARTICLE_NUMBER = /\d{5,}(?:\s?[a-z]{1,2}$)?/gi;

const numberOf = (text) => Number(text.replace(',', '.').replace(' ', ''));
const lettersOf = (text) =>
  text
    .toLowerCase()
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/\P{L}/gu, '');

function rowOf({ text, confidence }) {
  const rate = RATE.exec(text);
  const rest = text.replace(RATE, ' ').trim();
  const [, words = rest, minus, price, trailingMinus] = PRICED.exec(rest) ?? [];
  return {
    words: words.trim().replace(ARTICLE_NUMBER, ' ').trim(),
    letters: lettersOf(words),
    price: price && numberOf(price),
    isRefund: Boolean(minus || trailingMinus),
    rate: rate && {
      quantity: numberOf(rate[1]),
      unit: /kg|lb/i.exec(rate[2])?.[0].toLowerCase(),
      each: numberOf(rate[3]),
    },
    confidence,
  };
}

const isProduct = ({ words, letters, isRefund }) =>
  /\p{L}{3}/u.test(words) &&
  !isRefund &&
  ![TOTAL, PAYMENT, CHARGE, ADJUSTMENT, EXPIRY].some((pattern) => pattern.test(letters));

const explains = (rate, price) => Math.abs(rate.quantity * rate.each - price) < 0.02;

function productOf(row, neighbours) {
  // "2 @ 0.89" stands above its product on some tills and below it on others; the sum tells which.
  const rate =
    row.rate ??
    neighbours.find((other) => other?.rate && !isProduct(other) && explains(other.rate, row.price))?.rate;
  const count = [LEADING_COUNT, JOINED_COUNT, TRAILING_COUNT]
    .map((shape) => shape.exec(row.words))
    .find(Boolean);
  return {
    name: count ? row.words.replace(count[0], '') : row.words,
    quantity: rate?.quantity ?? Number(count?.[1] ?? 1),
    unit: rate?.unit,
    confidence: row.confidence,
  };
}

const isPriced = (row) => row.price !== undefined;
const isTotal = (row) => TOTAL.test(row.letters);

/** Without a known word for it, the total is the last price that is the sum of all those above it. */
function totalIndexOf(rows) {
  // Above the first sale, "Total" is a column's heading or a brand.
  const firstSale = rows.findIndex((row) => isPriced(row) && (row.rate || isProduct(row)));
  const worded = firstSale < 0 ? -1 : rows.findIndex((row, index) => index > firstSale && isTotal(row));
  if (worded >= 0) return worded;
  const priced = rows.filter((row) => isPriced(row) && !isTotal(row));
  const sumOf = (list) => list.reduce((sum, row) => sum + (row.isRefund ? -row.price : row.price), 0);
  const isSum = (row, index) => index >= 2 && Math.abs(sumOf(priced.slice(0, index)) - row.price) < 0.005;
  return rows.indexOf(priced.findLast(isSum));
}

/** The priced product lines above the total, and whether the till's own lines were seen. */
export function receiptOf(lines) {
  const rows = lines.map(rowOf);
  const totalAt = totalIndexOf(rows);
  const bought = totalAt < 0 ? rows : rows.slice(0, totalAt);
  const products = bought.flatMap((row, index) => {
    if (!isProduct(row)) return [];
    const [above, below] = [bought[index - 1], bought[index + 1]];
    if (isPriced(row)) return [productOf(row, [below, above])];
    // Weighed goods have their name on one line, and weight and price on the next.
    const pricedBelow = below?.rate && isPriced(below) && !isProduct(below);
    return pricedBelow ? [productOf({ ...row, rate: below.rate }, [])] : [];
  });
  const statesSum = (row, index) => isTotal(row) && rows.slice(index, index + 2).some(isPriced);
  return {
    products,
    hasTotal: totalAt >= 0 || rows.some(statesSum),
    hasPayment: rows.some((row) => isPriced(row) && PAYMENT.test(row.letters)),
  };
}
