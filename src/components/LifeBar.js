import { daysBetween } from '../domain/days.js';
import { STATUS_TONES } from '../theme/index.js';
import Meter from './Meter.js';

/** The share of an item's time that is left, its last day included. Full and red once it has expired. */
export default function LifeBar({ item, today, status, style }) {
  const left = daysBetween(today, item.date) + 1;
  const whole = Math.max(left, daysBetween(item.startDate ?? today, item.date) + 1);
  const fraction = status === 'expired' ? 1 : Math.max(0.04, left / whole);
  return <Meter fraction={fraction} tone={STATUS_TONES[status].bar} style={style} />;
}
