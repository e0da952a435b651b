import { TallyMarks } from '@/components/TallyMarks';

/** Fewer strokes than a crossed group are not recognisable as a tally without their number. */
const MIN_RECOGNIZABLE_COUNT = 5;

/** The tally beside a History heading. */
export function HistoryTally({ count }: { count: number }) {
  return <TallyMarks count={count} isNumberShown={count > 0 && count < MIN_RECOGNIZABLE_COUNT} />;
}
