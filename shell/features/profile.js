import ProfileScreen from '../../profile/ProfileScreen';

export default {
  screens: [{ name: 'Profile', component: ProfileScreen, title: 'Profile', path: 'profile' }],
};
