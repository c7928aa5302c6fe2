import { anchor } from './anchor';
import { common, errors, forms, instruments, tabs, time, units } from './common';
import { location, map } from './location';
import { boat, firstRun, logbook, settings, today } from './screens';
import { spots } from './spots';
import { notifications, reminders, sky, tides } from './tides';
import { trips } from './trips';

export const en = {
  anchor,
  boat,
  common,
  errors,
  firstRun,
  forms,
  instruments,
  location,
  logbook,
  map,
  notifications,
  reminders,
  settings,
  sky,
  spots,
  tabs,
  tides,
  time,
  today,
  trips,
  units,
};
