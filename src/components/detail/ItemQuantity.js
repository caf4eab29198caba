import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatQuantity, readQuantity, stepOf } from '../../domain/quantity.js';
import { locale } from '../../i18n/format.js';
import { editItem, stepItemQuantity } from '../../redux/itemActions.js';
import { makeStyles, RADIUS, SPACE } from '../../theme/index.js';
import AppText from '../AppText.js';
import { present } from '../dialogs.js';
import IconButton from '../IconButton.js';
import NumberDialog from '../NumberDialog.js';
import Tappable from '../Tappable.js';

export const amountOf = ({ quantity, unit }) => `${formatQuantity(quantity, locale)} ${unit}`.trim();

/** Steps the quantity. A tap on the amount asks what is left. */
export default function ItemQuantity({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const step = (direction) => () => dispatch(stepItemQuantity(item.id, direction * stepOf(item)));

  function read(text) {
    // In the form an empty quantity is 1. Here it would overwrite a real one.
    const { quantity, problem } = text.trim() ? readQuantity(text, locale) : { problem: 'unreadable' };
    return { value: quantity, error: problem && t(`form.problems.quantity.${problem}`) };
  }

  async function type() {
    const quantity = await present(NumberDialog, {
      title: t('detail.quantity.ask'),
      label: t(item.unit ? 'detail.quantity.inUnit' : 'detail.field.quantity', { unit: item.unit }),
      confirmLabel: t('common.save'),
      initial: formatQuantity(item.quantity, locale),
      inputMode: 'decimal',
      read,
    });
    if (quantity !== undefined) dispatch(editItem(item.id, { quantity }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        label={t('detail.quantity.less')}
        disabled={item.quantity === 0}
        onPress={step(-1)}
      />
      <Tappable
        label={t('detail.quantity.change', { amount: amountOf(item) })}
        onPress={type}
        style={styles.target}
      >
        <AppText variant="label" aria-live="polite" style={styles.amount}>
          {amountOf(item)}
        </AppText>
      </Tappable>
      <IconButton icon="add-circle-outline" label={t('detail.quantity.more')} onPress={step(1)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The last icon's edge lines up with the values under it.
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginLeft: 'auto',
    marginRight: -SPACE.md,
  },
  target: { flexShrink: 1, justifyContent: 'center' },
  amount: {
    textAlign: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
}));
