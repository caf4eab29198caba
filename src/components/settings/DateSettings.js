import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LIMITS } from '../../domain/limits.js';
import { HOUR_MS } from '../../domain/zones.js';
import { formatTime } from '../../i18n/format.js';
import { selectSettings } from '../../redux/selectors.js';
import { changeSettings } from '../../redux/settingsActions.js';
import Card from '../Card.js';
import OffsetsField from '../OffsetsField.js';
import SelectField from '../SelectField.js';

const WINDOWS = Array.from({ length: LIMITS.soonWindowDays }, (_, index) => index + 1);
const HOURS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatTime(hour * HOUR_MS, 'UTC'),
}));

export default function DateSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const field = (name) => ({
    label: t(`settings.${name}`),
    hint: t(`settings.hints.${name}`, LIMITS),
    value: settings[name],
    onChange: (value) => dispatch(changeSettings({ [name]: value })),
  });
  return (
    <Card>
      <SelectField
        {...field('soonWindowDays')}
        options={WINDOWS.map((count) => ({ value: count, label: t('settings.days', { count }) }))}
      />
      <SelectField {...field('reminderHour')} options={HOURS} />
      <OffsetsField {...field('defaultOffsets')} />
    </Card>
  );
}
