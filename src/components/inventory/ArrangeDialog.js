import { useTranslation } from 'react-i18next';
import { SORTS } from '../../domain/order.js';
import Button from '../Button.js';
import Choice from '../Choice.js';
import DialogFrame from '../DialogFrame.js';
import { arrange, useArrangement } from './arrangement.js';

const GROUPS = ['status', 'space', 'category', 'location'];

export default function ArrangeDialog({ close }) {
  const { t } = useTranslation();
  const { sort, reversed, group } = useArrangement();

  return (
    <DialogFrame
      title={t('inventory.arrange')}
      footer={<Button label={t('common.done')} onPress={() => close()} />}
    >
      <Choice
        label={t('inventory.sortBy')}
        value={sort}
        options={SORTS.map((value) => ({ value, label: t(`inventory.sort.${value}`) }))}
        onChange={(value) => arrange({ sort: value, reversed: false })}
      />
      <Choice
        label={t('inventory.order')}
        value={reversed}
        options={[
          { value: false, label: t(`inventory.forward.${sort}`) },
          { value: true, label: t(`inventory.reversed.${sort}`) },
        ]}
        onChange={(value) => arrange({ reversed: value })}
      />
      <Choice
        label={t('inventory.groupBy')}
        value={group}
        options={[
          { value: 'none', label: t('inventory.noGroups') },
          ...GROUPS.map((value) => ({ value, label: t(`inventory.facet.${value}`) })),
        ]}
        onChange={(value) => arrange({ group: value })}
      />
    </DialogFrame>
  );
}
