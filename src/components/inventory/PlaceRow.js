import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, SPACE } from '../../theme/index.js';
import Card from '../Card.js';
import Row from '../Row.js';

/** One line of Browse. Lines are drawn one by one, and those from `first` to `last` look like one card. */
function PlaceRow({ row: { place, icon, params, first, last, nested }, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, items, expired } = place;
  const total = t('inventory.count', { count: items.length });
  const counts = expired > 0 ? t('inventory.browse.withExpired', { items: total, count: expired }) : total;
  return (
    <Card
      padded={false}
      style={[
        !first && styles.openAbove,
        last ? styles.last : styles.openBelow,
        nested && styles.nested,
        place.space && !last && styles.ruled,
      ]}
    >
      <Row
        icon={icon}
        title={name}
        subtitle={counts}
        bubble={expired}
        label={`${name}, ${counts}`}
        onPress={() => onOpen(params)}
      />
    </Card>
  );
}

export default memo(PlaceRow);

const useStyles = makeStyles((colors) => ({
  openAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: SPACE.md },
  nested: { paddingStart: SPACE.lg },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
}));
