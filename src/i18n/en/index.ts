import { anchor } from './anchor';
import { boat, maintenance, offlineMaps, readiness } from './boat';
import { catches, insights } from './catches';
import { checklist } from './checklist';
import { common, errors, forms, instruments, tabs, time, units } from './common';
import { location, map } from './location';
import { about, demo, firstRun, logbook, settings, today } from './screens';
import { spots } from './spots';
import { notifications, reminders, sky, tides } from './tides';
import { trips } from './trips';

export const en = {
  about,
  anchor,
  boat,
  catches,
  checklist,
  common,
  demo,
  errors,
  firstRun,
  forms,
  insights,
  instruments,
  location,
  logbook,
  maintenance,
  map,
  notifications,
  offlineMaps,
  readiness,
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
