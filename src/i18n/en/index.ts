import { anchor } from './anchor';
import { boat, maintenance, offlineMaps, readiness } from './boat';
import { catches, insights } from './catches';
import { checklist } from './checklist';
import { common, errors, forms, instruments, tabs, time, units } from './common';
import { location, map } from './location';
import { about, demo, firstRun, logbook, settings, today } from './screens';
import { spots } from './spots';
import { notifications, reminders, sky, tides } from './tides';
import { backup, exportMessages, gpxImport, restore, transfer } from './transfer';
import { trips } from './trips';

export const en = {
  about,
  anchor,
  backup,
  boat,
  catches,
  checklist,
  common,
  demo,
  errors,
  exports: exportMessages,
  firstRun,
  forms,
  gpxImport,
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
  restore,
  settings,
  sky,
  spots,
  tabs,
  tides,
  time,
  today,
  transfer,
  trips,
  units,
};
