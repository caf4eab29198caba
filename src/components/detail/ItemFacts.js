import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatQuantity } from '../../domain/quantity.js';
import { isActive } from '../../domain/status.js';
import { locale } from '../../i18n/format.js';
import { markUsed, stepItemQuantity } from '../../redux/itemActions.js';
import { selectSpace } from '../../redux/selectors.js';
import AppText from '../AppText.js';
import Banner from '../Banner.js';
import Card from '../Card.js';
import Row from '../Row.js';
import Section from '../Section.js';
import Stepper from '../Stepper.js';

export default function ItemFacts({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const spaceName = useSelector((state) => selectSpace(state, item.spaceId)?.name);
  const active = isActive(item);
  const amount = `${formatQuantity(item.quantity, locale)} ${item.unit}`.trim();
  const step = (delta) => () => dispatch(stepItemQuantity(item.id, delta));
  const facts = [
    ['spaceId', 'home-outline', spaceName],
    ['category', 'pricetag-outline', item.category],
    ['location', 'location-outline', item.location],
    ['kind', 'hourglass-outline', t(`kind.${item.kind}`)],
    item.kind === 'renewal' && ['renewalPeriod', 'repeat-outline', t(`period.${item.renewalPeriod}`)],
    ['priority', 'flag-outline', t(`priority.${item.priority}`)],
  ].filter(Boolean);

  return (
    <>
      <Card padded={false}>
        <Row
          icon="layers-outline"
          title={t('detail.field.quantity')}
          value={active ? undefined : amount}
          right={
            active && (
              <Stepper
                label={t('detail.field.quantity')}
                value={amount}
                onLess={item.quantity > 0 ? step(-1) : undefined}
                onMore={step(1)}
              />
            )
          }
        />
        {active && item.quantity === 0 && (
          <Banner
            tone="brand"
            message={t('detail.noneLeft')}
            actionLabel={t('detail.action.markUsed')}
            onAction={() => dispatch(markUsed([item.id]))}
            style={{ borderRadius: 0 }}
          />
        )}
        {facts.map(([field, icon, value]) => (
          <Row
            key={field}
            icon={icon}
            title={t(`detail.field.${field}`)}
            value={value || t('detail.notSet')}
          />
        ))}
      </Card>
      {item.notes !== '' && (
        <Section title={t('detail.field.notes')}>
          <Card>
            <AppText selectable>{item.notes}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
