import type { AnalysisProgress, Source, StepState } from '../../lib/api.gen';

const SOURCES = ['roads', 'incidents', 'weather'] as const satisfies Source[];

/** A running step stops short, so that the outline is complete only with the analysis. */
const STEP_FRACTIONS: Record<StepState, number> = {
  waiting: 0,
  running: 0.7,
  checked: 1,
  partial: 1,
  unchecked: 1,
};

export interface ProgressStep {
  source: Source;
  state: StepState | 'notRun';
}

/** A failed or never started analysis has checked nothing, whatever its steps reached. */
export function listProgressSteps(progress: AnalysisProgress): ProgressStep[] {
  const hasResult = progress.status === 'analysing' || progress.status === 'analysed';
  return SOURCES.map(source => ({ source, state: hasResult ? progress[source] : 'notRun' }));
}

/** From 0 to 1. */
export function calculateProgressFraction(progress: AnalysisProgress): number {
  if (progress.status !== 'analysing') {
    return progress.status === 'analysed' ? 1 : 0;
  }
  const stepSum = SOURCES.reduce((sum, source) => sum + STEP_FRACTIONS[progress[source]], 0);
  return stepSum / SOURCES.length;
}
