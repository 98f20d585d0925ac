/** From `start` up to, but not including, `end`: minutes of a day or epoch milliseconds. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function totalLength(spans: readonly Span[]): number {
  return spans.reduce((sum, span) => sum + span.end - span.start, 0);
}

/** What is left of `spans`, in order, with every gap cut out. */
export function subtract(spans: readonly Span[], gaps: readonly Span[]): readonly Span[] {
  return gaps.reduce(
    (left, gap) =>
      left
        .flatMap((span) => [
          { start: span.start, end: Math.min(span.end, gap.start) },
          { start: Math.max(span.start, gap.end), end: span.end },
        ])
        .filter((span) => span.start < span.end),
    spans,
  );
}

/** The most spans that are under way at any one moment of `window`. */
export function peakOverlap(spans: readonly Span[], window: Span): number {
  const within = spans.filter((span) => overlaps(span, window));
  const rises = new Set(within.map((span) => Math.max(span.start, window.start)));
  let peak = 0;
  for (const moment of rises) {
    const underWay = within.filter((span) => span.start <= moment && moment < span.end);
    peak = Math.max(peak, underWay.length);
  }
  return peak;
}
