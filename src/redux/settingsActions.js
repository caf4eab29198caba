import { saveChanges } from './saveChanges.js';
import { selectSettings } from './selectors.js';

export const changeSettings = (fields) =>
  saveChanges((state) => [{ type: 'settings', record: { ...selectSettings(state), ...fields } }]);
