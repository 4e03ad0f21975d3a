/** Upper bounds of Noto Sans Bold advance widths, in em. */
const GLYPH_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\d−+]/, 0.575],
  [/\s/, 0.262],
  [/[.,]/, 0.29],
  [/[ijl]/, 0.31],
  [/[/frt]/, 0.455],
  [/[acesvy]/, 0.605],
  [/[mwMW%—]/, 1],
  [/[DGHNOQU]/, 0.82],
];
const DEFAULT_GLYPH_WIDTH = 0.67;

/** Estimates the rendered width of one line of `text` without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;
  }
  return Math.ceil(width * fontSize) + 2;
}
