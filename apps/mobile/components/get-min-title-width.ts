import { typography, type TextVariant } from '@/theme/tokens';
import { estimateTextWidth } from './estimate-text-width';

const MIN_WIDTH = 88;
/** A longer word, such as a contract reference, is split at any width. */
const MAX_WIDTH = 160;

/** Fits the longest word of `title`, so that what follows it in a row wraps before a word is split. */
export function getMinTitleWidth(title: string, variant: TextVariant): number {
  const wordWidths = title.split(' ').map((word) => estimateTextWidth(word, typography[variant].fontSize));
  return Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, ...wordWidths));
}
