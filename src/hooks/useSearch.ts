import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useApp } from '../context/AppContext';
import type { LatLon } from '../lib/geo';
import { LONGEST_SEARCH, readSearchInput, type SearchFault } from '../lib/searchInput';
import type { Place, PlaceKind } from '../ports/gazetteer';
import { POINT_ZOOM } from './map/useParcelInView';
import { useIsOnline } from './useDevice';
import { useLatest } from './useLatest';

export type SearchResult =
  | { kind: 'reference'; reference: string }
  | { kind: 'point'; point: LatLon }
  | { kind: 'place'; place: Place };

export type Destination =
  | { reference: string }
  | { point: LatLon; zoom: number; dropsPin: boolean };

export type SearchProblem = SearchFault | 'needsConnection' | 'failed' | 'noPlaces' | 'noPosition';

const TYPING_PAUSE_MS = 350;
const FEWEST_LETTERS = 3;
const ZOOMS: Record<PlaceKind, number> = {
  region: 7,
  province: 9,
  municipality: 13,
  road: 13,
  settlement: 15,
  place: 16,
  address: 17,
};

/** Results follow the typing. Problems wait for a pause, so half a reference is not scolded. */
export function useSearch(onArrive: (destination: Destination) => void) {
  const [text, setText] = useState('');
  const [phase, setPhase] = useState<'typing' | 'paused' | 'submitted' | 'closed'>('closed');
  const [chosen, setChosen] = useState<Place | null>(null);
  const { gazetteer } = useApp();
  const isOnline = useIsOnline();
  const input = useMemo(() => readSearchInput(text), [text]);

  useEffect(() => {
    const timer = setTimeout(
      () => setPhase(now => (now === 'typing' ? 'paused' : now)),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  const isSettled = phase === 'paused' || phase === 'submitted';
  const name =
    input.kind === 'place' &&
    isSettled &&
    (input.name.length >= FEWEST_LETTERS || phase === 'submitted')
      ? input.name
      : null;
  const places = useQuery({
    queryKey: ['places', name, isOnline],
    queryFn: name && isOnline ? ({ signal }) => gazetteer.search(name, signal) : skipToken,
    staleTime: Infinity,
  });
  const position = useQuery({
    queryKey: ['placePosition', chosen?.id],
    queryFn: chosen ? ({ signal }) => gazetteer.locate(chosen, signal) : skipToken,
    staleTime: Infinity,
  });

  function enter(next: typeof phase) {
    setChosen(null);
    setPhase(next);
  }

  const arrive = useLatest((destination: Destination) => {
    enter('closed');
    onArrive(destination);
  });

  useEffect(() => {
    if (chosen && position.data) {
      arrive({
        point: position.data,
        zoom: ZOOMS[chosen.kind],
        dropsPin: chosen.kind === 'place' || chosen.kind === 'address',
      });
    }
  }, [chosen, position.data, arrive]);

  function choose(result: SearchResult) {
    if (result.kind === 'place') {
      setChosen(result.place);
    } else {
      arrive(
        result.kind === 'point'
          ? { point: result.point, zoom: POINT_ZOOM, dropsPin: true }
          : result,
      );
    }
  }

  function findProblem(): SearchProblem | null {
    if (input.kind === 'fault') {
      return isSettled ? input.fault : null;
    }
    if (name && !isOnline) {
      return 'needsConnection';
    }
    if (places.isError || position.isError) {
      return 'failed';
    }
    if (position.data === null) {
      return 'noPosition';
    }
    return places.data?.length === 0 ? 'noPlaces' : null;
  }

  const direct = input.kind === 'reference' || input.kind === 'point' ? input : null;
  const results: SearchResult[] =
    direct && phase !== 'closed'
      ? [direct]
      : (places.data ?? []).map(place => ({ kind: 'place', place }));

  return {
    text,
    results,
    problem: findProblem(),
    isBusy: places.isFetching || position.isFetching,
    isOpen: phase !== 'closed',
    choose,
    type(typed: string) {
      setText(typed);
      enter(typed.length > LONGEST_SEARCH ? 'paused' : 'typing');
    },
    submit: () => (direct ? choose(direct) : enter('submitted')),
    retry: () => (position.isError ? position : places).refetch(),
    open: () => setPhase(now => (now === 'closed' ? 'paused' : now)),
    close: () => enter('closed'),
  };
}

export type Search = ReturnType<typeof useSearch>;
