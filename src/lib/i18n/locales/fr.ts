import { auth } from './fr/auth';
import { common } from './fr/common';
import { community } from './fr/community';
import { errors } from './fr/errors';
import { format } from './fr/format';
import { gpx } from './fr/gpx';
import { map } from './fr/map';
import { offline } from './fr/offline';
import { photos } from './fr/photos';
import { places } from './fr/places';
import { planner } from './fr/planner';
import { privacy } from './fr/privacy';
import { profile } from './fr/profile';
import { recording } from './fr/recording';
import { routeForm } from './fr/routeForm';
import { routes } from './fr/routes';
import { sharing } from './fr/sharing';
import { summary } from './fr/summary';
import { sync } from './fr/sync';
import { terrain } from './fr/terrain';

export const fr = {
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
