/** One line on what a template fills in. */
export const templateSummary = ({ name, defaults }) =>
  [defaults.name !== name && defaults.name, defaults.category, defaults.location].filter(Boolean).join(' · ');
