import type { SceneName } from './sample-images';

export interface SampleUser {
  email: string;
  displayName: string;
  bio: string;
  avatarScene?: SceneName;
}

export const ALEX: SampleUser = {
  email: 'alex@example.com',
  displayName: 'Alex Novak',
  bio: 'Outdoors whenever possible',
};
export const MAYA: SampleUser = {
  email: 'maya@example.com',
  displayName: 'Maya Lind',
  bio: 'Photographer. Usually at the cabin',
  avatarScene: 'sunset',
};
export const JONAS: SampleUser = {
  email: 'jonas@example.com',
  displayName: 'Jonas Okafor',
  bio: 'Coffee first',
};
export const PRIYA: SampleUser = {
  email: 'priya@example.com',
  displayName: 'Priya Rao',
  bio: 'Maps, trails and terrible puns',
};
export const OMAR: SampleUser = { email: 'omar@example.com', displayName: 'Omar Haddad', bio: '' };
export const ELENA: SampleUser = {
  email: 'elena@example.com',
  displayName: 'Elena Ferro',
  bio: 'Always reading something',
};
export const SAM: SampleUser = {
  email: 'sam@example.com',
  displayName: 'Sam Weber',
  bio: 'Bikes and bread',
};
export const LEO: SampleUser = {
  email: 'leo@example.com',
  displayName: 'Leo Brandt',
  bio: 'New in town. Coffee and chess',
};

/** These users are all contacts of each other. */
export const MUTUAL_CONTACTS = [ALEX, MAYA, JONAS, PRIYA, OMAR, ELENA, SAM];
export const SAMPLE_USERS = [...MUTUAL_CONTACTS, LEO];
export const PREVIEW_USERS = [ALEX, MAYA, JONAS];
