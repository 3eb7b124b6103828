import { auth } from './en/auth';
import { common } from './en/common';
import { community } from './en/community';
import { errors } from './en/errors';
import { format } from './en/format';
import { gpx } from './en/gpx';
import { map } from './en/map';
import { offline } from './en/offline';
import { photos } from './en/photos';
import { places } from './en/places';
import { planner } from './en/planner';
import { privacy } from './en/privacy';
import { profile } from './en/profile';
import { recording } from './en/recording';
import { routeForm } from './en/routeForm';
import { routes } from './en/routes';
import { sharing } from './en/sharing';
import { summary } from './en/summary';
import { sync } from './en/sync';
import { terrain } from './en/terrain';
import type { fr } from './fr';

export const en: typeof fr = {
  auth,
  common,
  community,
  errors,
  format,
  gpx,
  map,
  offline,
  photos,
  places,
  planner,
  privacy,
  profile,
  recording,
  routeForm,
  routes,
  sharing,
  summary,
  sync,
  terrain,
};
