import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../domain/limits.js';
import { TIERS } from '../domain/tiers.js';
import { makeStyles, RADIUS, SPACE, TOUCH, useTheme } from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import Icon from './Icon';

export default function PlanCard({ product: { tier, prices }, period, current, busy, disabled, onBuy }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  const { devices, photos, scans, family } = TIERS[tier];
  const name = t(`paid.tier.${tier}`);
  const benefits = [
    t('paid.plans.devices', { count: devices }),
    photos && t('paid.plans.photos'),
    scans && t('paid.plans.scans'),
    family && t('paid.plans.family', { count: LIMITS.familySeats }),
  ].filter(Boolean);

  return (
    <Card role="group" aria-label={name} style={styles.body}>
      <View style={styles.heading}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="strong" tone="brand">
          {t(`paid.plans.price.${period}`, { price: prices[period] })}
        </AppText>
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" size={18} color={colors.brand} />
          <AppText style={styles.grow}>{benefit}</AppText>
        </View>
      ))}
      {current ? (
        <View style={[styles.action, styles.current]}>
          <Icon name="checkmark-circle" size={20} color={colors.brandText} />
          <AppText variant="strong" tone="brandText">
            {t('paid.plans.current')}
          </AppText>
        </View>
      ) : (
        <Button
          label={t('paid.plans.buy', { tier: name })}
          busy={busy}
          disabled={disabled}
          onPress={onBuy}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  body: { gap: SPACE.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1 },
  action: { marginTop: SPACE.sm },
  current: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandTint,
  },
}));
