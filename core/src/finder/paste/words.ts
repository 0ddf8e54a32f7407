import { findElement } from '../../grades';
import { isValue, splitLoosely } from './cells';

/** Drops what people put between and around their pairs: arrows, dotted lines, brackets, a dash before "Bal". */
function withoutPunctuation(line: string): string {
  return (
    line
      .replace(/[-=]>|→|[{}]|([a-z%)] ?)(?:\.{2,}|…+)(?= ?[<\d])/gi, '$1 ')
      .replace(/,? ?% by (mass|weight|wt)\b/gi, ' %')
      .replace(/\((([a-z]{2,12})[ :=]{1,3}[<\d][^()]{0,400})\)/gi, (all, inside: string, word: string) =>
        findElement(word) ? ` ${inside} ` : all,
      )
      .replace(/([a-z%)]) ?:?- ?(?=([a-z.]{2,12}))/gi, (all, end: string, word: string) =>
        isValue(word) ? `${end} ` : all,
      )
      .replace(/(\d%)(?=[a-z])/gi, '$1 ')
      // A phone's keyboard puts a space after a full stop.
      .replace(/([a-z%)][ :=<-]{0,4}\d{1,2})\.[ .](?=\d+(?![.,]?\d|\)))/gi, '$1.')
      .replace(/ +/g, ' ')
  );
}

/** A line of running text, with each element and each value as a word of its own. */
export function wordsOf(line: string): string[] {
  const tidied = withoutPunctuation(line)
    .replace(/([\d%])\/(?=[a-z])/gi, '$1 ')
    .replace(/([,;] ?|^|\d ?%? )(bal|balance|rem|remainder|rest)\b\.?:? ([a-z]+)\.?$/i, '$1$3 $2')
    .replace(/(\d ?%?) - (?=\d)/g, '$1-')
    .replace(
      /\b(min|max)\.? ?([\d.,]{0,20}\d)/gi,
      (_, side: string, bound: string) => `${/max/i.test(side) ? '<' : '>'}${bound}`,
    )
    .replace(/>([\d.,]{0,20}\d),? <(?=[\d.])/g, '$1-')
    // "Cu58.2" and "Cu-58.2" are contents, but "C360" and "PB1" are grades.
    .replace(
      /\b([a-z]{1,12})(:?- ?| :?- )?(?=(\d{1,3}[.,]\d+\b(?![.,]\d))|[\d<>])/gi,
      (all, word: string, dash, decimal) =>
        findElement(word) && (decimal || (word.length > 1 && (dash || word !== word.toUpperCase()))) ? `${word} ` : all,
    )
    .replace(/([a-z])(?=[<>≤≥])/gi, '$1 ');
  return splitLoosely(tidied);
}
