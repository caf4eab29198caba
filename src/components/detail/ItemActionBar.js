import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { canRenew } from '../../domain/renewal.js';
import { isActive } from '../../domain/status.js';
import { markUsed, markWasted, renewItems, restoreItems } from '../../redux/itemActions.js';
import IconAction from '../IconAction.js';

export default function ItemActionBar({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const run = (action) => () => dispatch(action([item.id]));
  const openForm = (params) => () => navigation.navigate('ItemForm', params);
  const actions = isActive(item)
    ? [
        { name: 'edit', icon: 'create-outline', onPress: openForm({ id: item.id }) },
        { name: 'markUsed', icon: 'checkmark-circle-outline', onPress: run(markUsed) },
        { name: 'markWasted', icon: 'close-circle-outline', tone: 'soon', onPress: run(markWasted) },
        canRenew(item) && { name: 'renew', icon: 'refresh-outline', onPress: run(renewItems) },
      ]
    : [
        { name: 'restore', icon: 'arrow-undo-outline', onPress: run(restoreItems) },
        { name: 'addAgain', icon: 'add-circle-outline', onPress: openForm({ againId: item.id }) },
      ];

  return (
    <View style={styles.bar}>
      {actions.filter(Boolean).map(({ name, ...action }) => (
        <IconAction key={name} label={t(`detail.action.${name}`)} style={styles.action} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row' }, action: { flexGrow: 1 } });
