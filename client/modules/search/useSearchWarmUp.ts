import { openSearch } from '@shunlu/engine/search/search';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { runInSlices } from '@/modules/guidance/host/runInSlices';
import { reportMapError } from '@/modules/packages/actions';
import { useAtlas } from '@/modules/packages/atlas';

/** Opens the index while the keyboard comes up, so that the first keystroke doesn't wait for it. */
export function useSearchWarmUp(): void {
  const dispatch = useAppDispatch();
  const { tripHost } = useServices();
  const atlas = useAtlas();
  useEffect(() => {
    const work = new AbortController();
    runInSlices(openSearch(atlas), tripHost.nextTurn, work.signal).catch((error) =>
      dispatch(reportMapError(error))
    );
    return () => work.abort();
  }, [atlas, dispatch, tripHost]);
}
