import {atom} from 'jotai';
import {nanoid} from 'nanoid/non-secure';

import {
  type CarProfile,
  DEFAULT_PROFILE,
  carProfileSchema,
} from '@/models/CarProfile';

import {settingsAtom} from './settings';
import {storedItemsAtom} from './stored';

const storedProfilesAtom = storedItemsAtom('profile/', carProfileSchema);

/** The saved profiles, oldest first. Empty until the windshield is set up. */
export const profilesAtom = atom(get =>
  [...get(storedProfilesAtom)].sort(
    (a, b) =>
      Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
      a.id.localeCompare(b.id),
  ),
);

export const activeProfileAtom = atom(get => {
  const profiles = get(profilesAtom);
  const {activeProfileId} = get(settingsAtom);
  return (
    profiles.find(({id}) => id === activeProfileId) ??
    profiles[0] ??
    DEFAULT_PROFILE
  );
});

export const saveProfileAtom = atom(null, (_get, set, profile: CarProfile) => {
  const createdAt =
    profile.createdAt === DEFAULT_PROFILE.createdAt
      ? new Date().toISOString()
      : profile.createdAt;
  return set(storedProfilesAtom, profiles => [
    ...profiles.filter(({id}) => id !== profile.id),
    {...profile, createdAt},
  ]);
});

/** Adds a car and makes it the active one. Returns its id. */
export const addProfileAtom = atom(null, (_get, set, name: string) => {
  const id = nanoid();
  set(saveProfileAtom, {...DEFAULT_PROFILE, id, name});
  set(settingsAtom, {activeProfileId: id});
  return id;
});

export const deleteProfileAtom = atom(null, (_get, set, profileId: string) =>
  set(storedProfilesAtom, profiles =>
    profiles.filter(({id}) => id !== profileId),
  ),
);
