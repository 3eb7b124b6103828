import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import {
  getSampleIndex,
  type ElevationProfileData,
  type ProfileSample,
} from '@/lib/elevationProfile/elevationProfile';

/** The cursor outlasts the touch, during which the finger hides it. */
export const CURSOR_HIDE_DELAY_MS = 3000;

interface Scrub {
  index: number;
  isTouching: boolean;
}

export function useProfileScrub(
  profile: ElevationProfileData,
  width: number,
  onScrub: ((sample: ProfileSample | null) => void) | undefined,
) {
  const [scrub, setScrub] = useState<Scrub | null>(null);
  const scrubbedSample = (scrub && profile.samples[scrub.index]) ?? null;

  const reportScrub = useEffectEvent((sample: ProfileSample | null) => onScrub?.(sample));
  useEffect(() => {
    if (!scrubbedSample) return;
    reportScrub(scrubbedSample);
    return () => reportScrub(null);
  }, [scrubbedSample]);

  useEffect(() => {
    if (!scrub || scrub.isTouching) return;
    const timeout = setTimeout(() => setScrub(null), CURSOR_HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [scrub]);

  function moveCursor(x: number, isTouching: boolean) {
    setScrub({ index: getSampleIndex(x / width), isTouching });
  }

  // A vertical drag is left to the sheet around the profile.
  const drag = Gesture.Pan()
    .withTestId('profile-scrub')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-8, 8])
    .onUpdate(({ x }) => moveCursor(x, true))
    .onEnd(({ x }) => moveCursor(x, false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => moveCursor(x, false));

  return { scrubbedSample, scrubGesture: Gesture.Race(drag, tap) };
}
