import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../lib/fix';
import { createOdometer, sumByGround } from '../../lib/odometer';
import type { TrackPoint } from '../../lib/track';
import { sketchOf } from '../../lib/trackShape';
import { extendTrail, type TrailPiece } from '../../lib/trail';
import type { OpenTrack, TrackStore } from '../../offline/tracks';
import type { Observable, Presence } from '../../ports/device';
import type { WakeLock } from '../wakeLock';
import type { Positioning } from './positioning';
import type { Survey } from './surveyor';

type PauseCause = 'user' | 'background' | 'restart';

export interface RecorderState {
  track: OpenTrack | null;
  /** When the track's duration was last brought up to date. */
  countedAt: number;
  pausedBy: PauseCause | null;
  trail: TrailPiece[];
  /** Points wait in memory until a write succeeds. */
  writeFailed: boolean;
}

const IDLE: RecorderState = {
  track: null,
  countedAt: 0,
  pausedBy: null,
  trail: [],
  writeFailed: false,
};

export const elapsedSeconds = ({ track, countedAt }: Pick<RecorderState, 'track' | 'countedAt'>) =>
  (track?.durationS ?? 0) +
  (track?.state === 'recording' ? Math.max(0, Date.now() - countedAt) / 1000 : 0);

interface Dependencies {
  tracks: TrackStore;
  positioning: Positioning;
  survey: Survey;
  wakeLock: WakeLock;
  presence: Observable<Presence>;
}

export async function openRecorder({
  tracks,
  positioning,
  survey,
  wakeLock,
  presence,
}: Dependencies) {
  const store = createStore(() => IDLE);
  // Fixes and buttons are handled strictly in the order in which they came.
  const inOrder = pLimit(1);
  let lastPoint: TrackPoint | undefined;
  let unwritten: TrackPoint[] = [];
  let releases: (() => void)[] = [];

  const recovered = await tracks.unfinished();
  if (recovered) {
    const points = await tracks.pointsOf(recovered.id);
    lastPoint = points.at(-1);
    store.setState({
      track: { ...recovered, state: 'paused' },
      pausedBy: 'restart',
      trail: extendTrail([], points),
    });
  }

  async function write(track: OpenTrack) {
    await tracks.advance(track, unwritten);
    unwritten = [];
  }

  /** A write queues behind any fixes that are waiting, so a burst of them costs one transaction. */
  function commit(track: OpenTrack, changes: Partial<RecorderState>) {
    store.setState({ ...changes, track, countedAt: Date.now() });
    inOrder(async () => {
      if (store.getState().track === track) {
        store.setState({
          writeFailed: await write(track).then(
            () => false,
            () => true,
          ),
        });
      }
    });
  }

  function listen(startingDurationS: number) {
    const judge = createOdometer();
    let firstFixTime: number | undefined;

    async function take(fix: Fix) {
      const { track, trail } = store.getState();
      const step = track?.state === 'recording' && judge(fix);
      if (!step) {
        return;
      }
      const { latitude, longitude, accuracyM, time } = fix;
      lastPoint = {
        seq: (lastPoint?.seq ?? -1) + 1,
        segment: (lastPoint?.segment ?? -1) + Number(step.startsSegment),
        latitude,
        longitude,
        accuracyM,
        time,
        altM: fix.altitude?.metres ?? null,
        ground: (await survey(fix)).lead?.parcelClass ?? 'unknown',
        stepM: step.metres,
      };
      unwritten.push(lastPoint);
      // The fixes' own times keep the duration right if the phone's clock is set back.
      firstFixTime = step.startsSegment ? time : firstFixTime ?? time;
      const durationS = Math.max(
        elapsedSeconds(store.getState()),
        startingDurationS + (time - firstFixTime) / 1000,
      );
      commit(
        { ...track, durationS, distanceM: track.distanceM + step.metres },
        { trail: extendTrail(trail, [lastPoint]) },
      );
    }

    releases = [
      wakeLock.hold(),
      positioning.store.subscribe(({ fix, isOld }, before) => {
        if (fix && !isOld && fix !== before.fix) {
          inOrder(take, fix);
        }
      }),
      positioning.hold(),
    ];
  }

  function stopListening() {
    releases.splice(0).forEach(release => release());
  }

  function pause(pausedBy: PauseCause) {
    const state = store.getState();
    if (state.track?.state === 'recording') {
      stopListening();
      commit({ ...state.track, state: 'paused', durationS: elapsedSeconds(state) }, { pausedBy });
    } else if (state.pausedBy === 'background') {
      store.setState({ pausedBy });
    }
  }

  function resume() {
    const { track } = store.getState();
    if (track?.state === 'paused') {
      listen(track.durationS);
      commit({ ...track, state: 'recording' }, { pausedBy: null });
    }
  }

  function forget() {
    lastPoint = undefined;
    unwritten = [];
    store.setState(IDLE);
  }

  presence.subscribe(now =>
    inOrder(() => {
      if (now === 'background') {
        pause('background');
      } else if (store.getState().pausedBy === 'background') {
        resume();
      }
    }),
  );

  const ending = (finish: (track: OpenTrack) => Promise<void>) =>
    inOrder(async () => {
      pause('user');
      const { track } = store.getState();
      if (track) {
        await finish(track);
        forget();
      }
    });

  return {
    store,

    /** Starts a new track, or resumes the paused one in a new segment. */
    record: () =>
      inOrder(async () => {
        if (store.getState().track) {
          return resume();
        }
        const track: OpenTrack = {
          id: uuid.v4(),
          state: 'recording',
          startedAt: Date.now(),
          distanceM: 0,
          durationS: 0,
        };
        listen(0);
        await tracks.begin(track).catch(error => {
          stopListening();
          throw error;
        });
        store.setState({ track, countedAt: track.startedAt });
      }),

    pause: () => inOrder(pause, 'user'),

    /** If this rejects, the track is still there, paused. */
    save: (name: string) =>
      ending(async track => {
        await write(track);
        const points = await tracks.pointsOf(track.id);
        await tracks.finish(track.id, {
          name,
          endedAt: points.at(-1)?.time ?? Date.now(),
          sketch: sketchOf(points),
          metresByGround: sumByGround(points),
        });
      }),

    discard: () => ending(track => tracks.remove(track.id)),
  };
}
