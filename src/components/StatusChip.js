import { memo } from 'react';
import { statusName } from '../i18n/format.js';
import { makeStyles, SPACE, STATUS_TONES } from '../theme/index.js';
import AppText from './AppText.js';

function StatusChip({ status }) {
  const styles = useStyles();
  return (
    <AppText variant="tag" tone={STATUS_TONES[status].text} style={[styles.chip, styles[status]]}>
      {statusName(status)}
    </AppText>
  );
}

export default memo(StatusChip);

const useStyles = makeStyles((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    flexShrink: 0,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: 10,
  },
  ...Object.fromEntries(
    Object.entries(STATUS_TONES).map(([status, { tint }]) => [status, { backgroundColor: colors[tint] }]),
  ),
}));
