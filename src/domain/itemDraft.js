import { readDate } from './dateInput.js';
import { fold, matchLabel } from './labels.js';
import { LIMITS } from './limits.js';
import { DOCUMENT_OFFSETS } from './offsets.js';
import { formatQuantity, readQuantity } from './quantity.js';
import { itemFieldsSchema, templateSchema } from './records.js';

// A draft is an item's fields as the form holds them: the date and the quantity are still text.

const FIELD_NAMES = Object.keys(itemFieldsSchema.shape);

const BLANK = {
  name: '',
  date: '',
  kind: 'expiry',
  renewalPeriod: 'none',
  quantity: 1,
  unit: '',
  category: '',
  location: '',
  priority: 'normal',
  notes: '',
};

/** The most characters that each text field holds. */
export const TEXT_LIMITS = {
  title: LIMITS.templateName,
  name: LIMITS.itemName,
  unit: LIMITS.label,
  category: LIMITS.label,
  location: LIMITS.label,
  notes: LIMITS.notes,
};

const sorted = (value) => (Array.isArray(value) ? [...value].sort() : value);
const readsTheSame = (a, b) => String(sorted(a)) === String(sorted(b));

/** The reminders that a new item of this category starts with. */
export const offsetsFor = (category, defaultOffsets) =>
  fold(category) === 'documents' ? DOCUMENT_OFFSETS : defaultOffsets;

/** Fills what `known` lacks. A space that is not among `spaceIds` gives way to the default one. */
export function draftOf(known, { spaceIds, defaultSpaceId, defaultOffsets, locale }) {
  const blank = { ...BLANK, reminderOffsets: offsetsFor(known.category ?? '', defaultOffsets) };
  const fields = Object.fromEntries(FIELD_NAMES.map((name) => [name, known[name] ?? blank[name]]));
  return {
    ...fields,
    spaceId: spaceIds.includes(known.spaceId) ? known.spaceId : defaultSpaceId,
    quantity: formatQuantity(fields.quantity, locale),
  };
}

/** What "Add again" starts from. An item that was stepped down to nothing is not bought as nothing. */
export const repeatOf = (item) => ({ ...item, date: '', quantity: item.quantity || BLANK.quantity });

/** The names of the fields in which two drafts differ. */
export const touchedIn = (draft, start) =>
  Object.keys(draft).filter((name) => !readsTheSame(draft[name], start[name]));

function readFields(draft, schema, { locale, spaceIds, categories, locations }) {
  const { quantity, problem } = readQuantity(draft.quantity, locale);
  const { data, error } = schema.safeParse({
    ...draft,
    quantity,
    renewalPeriod: draft.kind === 'renewal' ? draft.renewalPeriod : 'none',
    category: matchLabel(draft.category, categories),
    location: matchLabel(draft.location, locations),
  });
  const problems = Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
  if (problem) problems.quantity = problem;
  if (!spaceIds.includes(draft.spaceId)) problems.spaceId = draft.spaceId ? 'gone' : 'not_ready';
  return { fields: data, problems };
}

const outcome = (fields, problems) => (Object.keys(problems).length > 0 ? { problems } : { fields });

/** `{ fields }` to save, or `{ problems }` with a code for each field that has one. */
export function readItemDraft(draft, context) {
  const { date, problem } = readDate(draft.date, context);
  const { fields, problems } = readFields({ ...draft, date }, itemFieldsSchema, context);
  return outcome(fields, { ...problems, ...(problem && { date: problem }) });
}

/** Like `readItemDraft`, for a draft with a `title` and no date. `fields` is `{ name, defaults }`. */
export function readTemplateDraft(draft, context) {
  const title = templateSchema.shape.name.safeParse(draft.title);
  const { fields, problems } = readFields(draft, templateSchema.shape.defaults, context);
  return outcome(
    { name: title.data, defaults: fields },
    { ...(title.error && { title: title.error.issues[0].message }), ...problems },
  );
}

/**
 * What an edit writes: the touched fields whose value is not the item's already. Whatever someone else
 * changed in the other fields meanwhile stays.
 */
export function editsOf(item, fields, touched) {
  const names = touched.includes('kind') ? [...touched, 'renewalPeriod'] : touched;
  const changed = names.filter((name) => name in fields && !readsTheSame(fields[name], item[name]));
  return Object.fromEntries(changed.map((name) => [name, fields[name]]));
}
