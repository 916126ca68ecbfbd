import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApp } from '../context/AppContext';

const TRACKS = ['tracks'];

export function useTracks() {
  const { tracks } = useApp();
  return useQuery({ queryKey: TRACKS, queryFn: tracks.saved, staleTime: Infinity });
}

export function useTrackPoints(id: string) {
  const { tracks } = useApp();
  return useQuery({
    queryKey: ['trackPoints', id],
    queryFn: () => tracks.pointsOf(id),
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Runs a write, and resolves once the list shows it. */
export function useTrackWrite() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onSuccess: () => client.invalidateQueries({ queryKey: TRACKS }),
    gcTime: 0,
  });
}
