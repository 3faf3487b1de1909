import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import { useDeleteAvatarMutation, useUpdateAccountMutation, useUploadAvatarMutation } from './api';
import { appendGame } from './games';
import useCurrentUser from './useCurrentUser';

/** Returns the `form` for `ProfileForm`, and `saveProfile`, which calls `onSaved` on success. */
const useProfileForm = ({ onSaved } = {}) => {
  const { i18n } = useTranslation();
  const user = useCurrentUser();
  const form = useForm({
    defaultValues: {
      displayName: user.isProfileComplete ? user.displayName : '',
      // `formPart` is present only for a newly picked image.
      avatar: user.avatarUrl ? { uri: user.avatarUrl } : null,
      games: user.games,
      // Text in the games field that has not been added to `games` yet.
      gameDraft: '',
    },
  });
  const [updateAccount] = useAction(useUpdateAccountMutation, { form });
  const [uploadAvatar] = useAction(useUploadAvatarMutation);
  const [deleteAvatar] = useAction(useDeleteAvatarMutation);

  const saveAvatar = async (avatar) => {
    if (avatar?.formPart) {
      const body = new FormData();
      body.append('image', avatar.formPart);
      return uploadAvatar({ body });
    }
    return !avatar && user.avatarUrl ? deleteAvatar() : {};
  };

  // The avatar is saved first, because saving the name completes the setup and closes its screen.
  const saveProfile = form.handleSubmit(async ({ displayName, avatar, games, gameDraft }) => {
    if ((await saveAvatar(avatar)).error) {
      return;
    }
    const body = { displayName, games: appendGame(games, gameDraft), language: i18n.language };
    if (!(await updateAccount({ body })).error) {
      form.reset(form.getValues());
      onSaved?.();
    }
  });

  return { form, saveProfile, isSaving: form.formState.isSubmitting };
};

export default useProfileForm;
