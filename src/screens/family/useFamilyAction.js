import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  acceptInvite,
  declineInvite,
  dissolveFamily,
  endMembership,
  revokeInvite,
  transferFamily,
} from '../../api/family.js';
import { confirm } from '../../components/dialogs.js';
import { explainFailure } from '../../redux/explainFailure.js';
import { showToast } from '../../redux/slices/toastSlice.js';
import { useFamilyChange } from '../../redux/useFamily.js';

const ACTIONS = {
  accept: { call: acceptInvite },
  decline: { call: declineInvite },
  revoke: { call: revokeInvite },
  transfer: { call: transferFamily, asks: true },
  remove: { call: endMembership, asks: true, danger: true },
  leave: { call: endMembership, asks: true, danger: true },
  dissolve: { call: dissolveFamily, asks: true, danger: true },
};

/** `act(action, { id, name })` asks first where that is due, calls the server and says how it went. */
export function useFamilyAction() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const change = useFamilyChange();

  async function act(action, { id, name }) {
    if (change.isPending) return;
    const { call, asks, danger } = ACTIONS[action];
    const agreed =
      !asks ||
      (await confirm({
        title: t(`paid.family.${action}Title`, { name }),
        message: t(`paid.family.${action}Message`),
        confirmLabel: t(`paid.family.${action}`),
        danger,
      }));
    if (!agreed) return;
    const message = await change
      .mutateAsync(() => call(id))
      .then(() => t(`paid.family.done.${action}`, { name }), explainFailure);
    dispatch(showToast(message));
  }

  return { act, busy: change.isPending };
}
