import type { en } from '../en';
import { auth } from './auth';
import { backup } from './backup';
import { common } from './common';
import { diary } from './diary';
import { home } from './home';
import { learn } from './learn';
import { legal } from './legal';
import { medicalHelp } from './medicalHelp';
import { prediction } from './prediction';
import { privacy } from './privacy';
import { profile } from './profile';
import { reminders } from './reminders';
import { report } from './report';
import { study } from './study';

export const de: typeof en = {
  auth,
  backup,
  common,
  diary,
  home,
  learn,
  legal,
  medicalHelp,
  prediction,
  privacy,
  profile,
  reminders,
  report,
  study,
};
