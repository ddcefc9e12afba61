import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {profileDeleted, selectProfiles} from '@huelark/core/profiles/slice';
import {
  describeDeletion,
  EMPTY_PROFILES_TEXT,
} from '@huelark/core/profiles/text';
import {
  MAX_PROFILE_COUNT,
  PROFILE_LIMIT_MESSAGE,
  saveProfile,
} from '@huelark/core/profiles/thunks';
import {Palette} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import ProfileCard from './ProfileCard';
import styles from './ProfilesPage.module.css';
import Button from '../../components/Button';
import Page from '../../components/Page';
import StateMessage from '../../components/StateMessage';
import useShowToast from '../../components/useShowToast';

export default function ProfilesPage() {
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const isOnline = useSelector(selectIsOnline);
  const showToast = useShowToast();

  function restoreProfile(profile) {
    if (!dispatch(saveProfile(profile))) {
      showToast({message: PROFILE_LIMIT_MESSAGE});
    }
  }

  function deleteProfile(profile) {
    dispatch(profileDeleted(profile.id));
    showToast({
      message: describeDeletion(profile),
      actionLabel: 'Undo',
      onAction: () => restoreProfile(profile),
    });
  }

  if (profiles.length === 0) {
    return (
      <Page title="Profiles">
        <StateMessage icon={Palette} {...EMPTY_PROFILES_TEXT}>
          <Button disabled={!isOnline} href="/analyze">
            Find my colors
          </Button>
        </StateMessage>
      </Page>
    );
  }

  return (
    <Page
      action={
        isOnline && (
          <Button href="/analyze" variant="text">
            New analysis
          </Button>
        )
      }
      title="Profiles">
      {profiles.length >= MAX_PROFILE_COUNT && (
        <p className={styles.limit}>{PROFILE_LIMIT_MESSAGE}</p>
      )}
      <ul className={styles.grid}>
        {profiles.map(profile => (
          <ProfileCard
            key={profile.id}
            onDelete={() => deleteProfile(profile)}
            profile={profile}
          />
        ))}
      </ul>
    </Page>
  );
}
