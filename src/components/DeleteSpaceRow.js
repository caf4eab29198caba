import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { isLastPrivateSpace } from '../domain/spaces.js';
import { canWriteIn } from '../domain/tiers.js';
import { selectItems, selectProfile, selectSpaces } from '../redux/selectors.js';
import { deleteSpace } from '../redux/spaceActions.js';
import { spaceIcon } from '../utils/icons.js';
import Card from './Card.js';
import { choose, confirm } from './dialogs.js';
import Row from './Row.js';

export default function DeleteSpaceRow({ space }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const spaces = useSelector(selectSpaces);
  const profile = useSelector(selectProfile);
  const isLast = isLastPrivateSpace(space, spaces);

  async function askForTarget() {
    const title = t('places.remove.title', { name: space.name });
    const targets = spaces.filter((other) => other.id !== space.id && canWriteIn(other, profile));
    if ([...selectItems(store.getState()).values()].some((item) => item.spaceId === space.id)) {
      const options = targets.map(({ id, name, icon, familyId }) => ({
        value: id,
        label: t('places.remove.moveTo', { name }),
        subtitle: t(familyId ? 'places.shared' : 'places.private'),
        icon: spaceIcon(icon),
      }));
      return choose({ title, message: t('places.remove.where'), options });
    }
    const message = t('places.remove.empty');
    const agreed = await confirm({ title, message, confirmLabel: t('common.delete'), danger: true });
    // An item that arrives while the question is open goes somewhere private.
    return agreed && targets.find((other) => !other.familyId)?.id;
  }

  async function remove() {
    const targetId = await askForTarget();
    if (targetId) await dispatch(deleteSpace(space.id, targetId));
  }

  return (
    <Card padded={false}>
      <Row
        icon="trash-outline"
        title={t('places.remove.action')}
        subtitle={isLast && t('places.remove.last')}
        danger={!isLast}
        onPress={isLast ? undefined : remove}
      />
    </Card>
  );
}
