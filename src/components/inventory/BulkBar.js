import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { canRenew } from '../../domain/renewal.js';
import { canWriteIn } from '../../domain/tiers.js';
import { changeItems, renewItems } from '../../redux/itemActions.js';
import { selectProfile, selectSpaces } from '../../redux/selectors.js';
import { spaceIcon } from '../../utils/icons.js';
import { choose } from '../dialogs.js';
import IconAction from '../IconAction.js';
import { ENDING_ACTIONS } from './endingActions.js';
import useRelabel from './useRelabel.js';

/** Actions on the selected items. The selection stays when one is cancelled or cannot be saved. */
export default function BulkBar({ items, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const spaces = useSelector(selectSpaces).filter((space) => canWriteIn(space, profile));
  const { askForLabel, setLabel } = useRelabel();
  const ids = items.map((item) => item.id);

  async function move() {
    const spaceId = await choose({
      title: t('inventory.moveTitle'),
      options: spaces.map((space) => ({ value: space.id, label: space.name, icon: spaceIcon(space.icon) })),
    });
    if (!spaceId) return false;
    const { name } = spaces.find((space) => space.id === spaceId);
    return dispatch(changeItems(ids, { spaceId }, t('inventory.moved', { count: ids.length, name })));
  }

  async function more() {
    const renewable = items.filter(canRenew).map((item) => item.id);
    const renew = {
      value: 'renew',
      icon: 'refresh-outline',
      label: t('inventory.renew', { count: renewable.length }),
    };
    const choice = await choose({
      title: t('inventory.selected', { count: ids.length }),
      options: [
        { value: 'category', icon: 'pricetag-outline', label: t('inventory.set.category') },
        { value: 'location', icon: 'location-outline', label: t('inventory.set.location') },
        ...(renewable.length > 0 ? [renew] : []),
      ],
    });
    if (!choice) return false;
    if (choice === 'renew') return dispatch(renewItems(renewable));
    const label = await askForLabel(items, choice, { title: t(`inventory.set.${choice}`) });
    return label !== undefined && setLabel(items, choice, label);
  }

  const actions = [
    ...ENDING_ACTIONS.map((action) => ({ ...action, run: () => dispatch(action.thunk(ids)) })),
    { labelKey: 'inventory.move', icon: 'arrow-redo-outline', run: move },
    { labelKey: 'inventory.more', icon: 'ellipsis-horizontal', run: more },
  ];

  return (
    <View style={styles.bar}>
      {actions.map(({ labelKey, icon, tone, run }) => (
        <IconAction
          key={labelKey}
          icon={icon}
          tone={tone}
          label={t(labelKey)}
          disabled={ids.length === 0}
          onPress={async () => (await run()) && onDone()}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row' }, action: { flex: 1 } });
