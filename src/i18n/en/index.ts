import { common, errors, forms, instruments, tabs, time, units } from './common';
import { location, map } from './location';
import { boat, firstRun, logbook, settings, today } from './screens';
import { spots } from './spots';
import { trips } from './trips';

export const en = {
  boat,
  common,
  errors,
  firstRun,
  forms,
  instruments,
  location,
  logbook,
  map,
  settings,
  spots,
  tabs,
  time,
  today,
  trips,
  units,
};
