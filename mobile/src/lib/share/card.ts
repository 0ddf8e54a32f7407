import type { Summary } from '@billetwise/core';
import dayjs from 'dayjs';

/** A calculation as it is sent to someone else. */
export interface Card {
  toolTitle: string;
  name: string;
  date: Date;
  summary: Summary;
}

export function cardHeading({ summary, toolTitle }: Card): string {
  return summary.heading ?? `Job card · ${toolTitle}`;
}

export function cardDate({ date }: Card): string {
  return dayjs(date).format('D MMM YYYY');
}

/** Empty where the name already says it. */
export function cardSubject({ name, summary }: Card): string {
  return summary.subject === name ? '' : summary.subject;
}
