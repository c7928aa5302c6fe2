import { anchor } from './anchor';
import { catches, insights } from './catches';
import { common, errors, forms, instruments, tabs, time, units } from './common';
import { location, map } from './location';
import { boat, firstRun, logbook, settings, today } from './screens';
import { spots } from './spots';
import { notifications, reminders, sky, tides } from './tides';
import { trips } from './trips';

export const en = {
  anchor,
  boat,
  catches,
  common,
  errors,
  firstRun,
  forms,
  insights,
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
