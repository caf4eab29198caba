import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card.js';
import DeleteSpaceRow from '../components/DeleteSpaceRow.js';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import ShareSwitch from '../components/ShareSwitch.js';
import SpaceIconPicker from '../components/SpaceIconPicker.js';
import TextField from '../components/TextField.js';
import { DEFAULT_SPACE } from '../domain/choices.js';
import { LIMITS } from '../domain/limits.js';
import { spaceSchema } from '../domain/records.js';
import { isLastPrivateSpace, isNameTaken } from '../domain/spaces.js';
import { canShare } from '../domain/tiers.js';
import { selectNameOf, selectProfile, selectSpace, selectSpaces } from '../redux/selectors.js';
import { createSpace, editSpace } from '../redux/spaceActions.js';
import { spaceIcon } from '../utils/icons.js';
import FormScreen from './form/FormScreen.js';

const BLANK = { name: '', icon: DEFAULT_SPACE.icon, familyId: null };

function SpaceForm({ space, profile, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const spaces = useSelector(selectSpaces);
  const [edits, setEdits] = useState({});
  const [showsProblem, setShowsProblem] = useState(false);
  const change = (field) => (value) => setEdits({ ...edits, [field]: value });

  const stored = space ?? BLANK;
  const draft = { ...stored, ...edits };
  const { data: name, error } = spaceSchema.shape.name.safeParse(draft.name);
  const problem = error
    ? t(`problem.${error.issues[0].message}`, { max: LIMITS.spaceName })
    : isNameTaken(name, spaces, space?.id) && t('places.form.duplicate');
  const touched = Object.keys(edits).filter((field) => edits[field] !== stored[field]);

  function validate() {
    setShowsProblem(true);
    return !problem && { name, icon: draft.icon, familyId: draft.familyId };
  }

  function save(fields) {
    if (!space) return dispatch(createSpace(fields));
    return touched.length === 0 || dispatch(editSpace(space.id, fields));
  }

  return (
    <FormScreen
      title={t(space ? 'places.form.editTitle' : 'places.add')}
      form={{ touched, validate, faulty: showsProblem && problem ? ['name'] : [] }}
      onSave={save}
      onSaved={onSaved}
    >
      <Card>
        <TextField
          label={t('places.form.name')}
          placeholder={t('places.form.nameExample')}
          value={draft.name}
          onChangeText={change('name')}
          error={showsProblem && problem}
          autoFocus={!space}
        />
        <SpaceIconPicker value={draft.icon} onChange={change('icon')} />
      </Card>
      {(Boolean(stored.familyId) || canShare(profile)) && (
        <ShareSwitch
          value={Boolean(draft.familyId)}
          mustStayPrivate={Boolean(space) && isLastPrivateSpace(space, spaces)}
          onChange={(shared) => change('familyId')(shared ? profile.familyId : null)}
        />
      )}
      {space && <DeleteSpaceRow space={space} />}
    </FormScreen>
  );
}

export default function SpaceFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const space = useSelector((state) => selectSpace(state, id));
  const profile = useSelector(selectProfile);
  const nameOf = useSelector(selectNameOf);
  const isDeleted = Boolean(id) && !space;

  useEffect(() => {
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted || !profile) return <Screen title={t('places.form.editTitle')} />;
  if (space && space.ownerId !== profile.id) {
    const message = t('places.form.notYours', { owner: nameOf(space.ownerId) });
    return (
      <Screen title={t('places.form.sharedTitle')}>
        <EmptyState icon={spaceIcon(space.icon)} title={space.name} message={message} />
      </Screen>
    );
  }
  return <SpaceForm space={space} profile={profile} onSaved={() => navigation.goBack()} />;
}
