import { alerts } from './alerts';
import { busyAreas } from './busy-areas';
import { calls } from './calls';
import { carpool } from './carpool';
import { claims } from './claims';
import { common } from './common';
import { commutes } from './commutes';
import { companions } from './companions';
import { driver } from './driver';
import { earnings } from './earnings';
import { format } from './format';
import { hosting } from './hosting';
import { money } from './money';
import { notifications } from './notifications';
import { places } from './places';
import { profile } from './profile';
import { receipts } from './receipts';
import { rideCheck } from './ride-check';
import { roadside } from './roadside';
import { series } from './series';
import { shell } from './shell';
import { signIn } from './sign-in';
import { sos } from './sos';
import { staff } from './staff';
import { stopChanges } from './stop-changes';
import { swap } from './swap';
import { taxi } from './taxi';
import { taxiOptions } from './taxi-options';
import { tolls } from './tolls';
import { tracking } from './tracking';
import { trips } from './trips';
import { upiTopUp } from './upi-top-up';
import { verification } from './verification';

export const en = {
  alerts,
  busyAreas,
  calls,
  carpool,
  claims,
  common,
  commutes,
  companions,
  driver,
  earnings,
  format,
  hosting,
  money,
  places,
  notifications,
  profile,
  receipts,
  rideCheck,
  roadside,
  series,
  shell,
  signIn,
  sos,
  staff,
  swap,
  tolls,
  tracking,
  trips,
  taxi,
  taxiOptions,
  stopChanges,
  upiTopUp,
  verification,
};
