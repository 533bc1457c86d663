import { PackageError } from '@shunlu/engine/format/bytes';
import type { Atlas } from '@shunlu/engine/format/regionMap';
import { advance, initialGuidance, viewOf } from '@shunlu/engine/guidance/guidance';
import type { GuidanceEvent, GuidanceInput } from '@shunlu/engine/guidance/types';
import { appLanguage } from '@/locales';
import { selectAtlas } from '@/modules/packages/atlas';
import type { AppStore } from '@/providers/store';
import { viewChanged } from '../state/journey';

/** The engine is pure, so an input that it fails on is skipped, until this many have been. */
const MAX_FAILURES = 10;
const NO_MAPS: Atlas = [];

interface EngineListeners {
  onEvent(event: GuidanceEvent): void;
  /** The engine cannot work on these maps, and has started afresh without them. */
  onBreakdown(error: unknown): void;
}

/** Holds the engine's state, and gives the function that feeds it. It never throws. */
export function createEngineLoop(store: AppStore, { onEvent, onBreakdown }: EngineListeners) {
  let state = initialGuidance;
  let failures = 0;
  let unusable: Atlas | undefined;

  return function feed(input: GuidanceInput): void {
    const installed = selectAtlas(store.getState());
    const atlas = installed === unusable ? NO_MAPS : installed;
    const settings = { ...store.getState().settings, language: appLanguage() };
    let step, view;
    try {
      step = advance(state, input, { atlas, settings });
      view = viewOf(step.state);
    } catch (error) {
      const skippable = input.type === 'fix' || input.type === 'tick';
      if (skippable && !(error instanceof PackageError) && ++failures < MAX_FAILURES) return;
      state = initialGuidance;
      failures = 0;
      if (error instanceof PackageError) unusable = installed;
      onBreakdown(error);
      return;
    }
    if (input.type === 'fix') failures = 0;
    state = step.state;
    store.dispatch(viewChanged(view));
    step.events.forEach(onEvent);
  };
}

export type FeedEngine = ReturnType<typeof createEngineLoop>;
