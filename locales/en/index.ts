import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { focus } from './focus';
import { friends } from './friends';
import { history } from './history';
import { home } from './home';
import { phase } from './phase';
import { room } from './room';
import { settings } from './settings';
import { space } from './space';

export const en = {
  auth,
  common,
  errors,
  focus,
  friends,
  history,
  home,
  phase,
  room,
  settings,
  space,
};
