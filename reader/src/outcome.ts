export type Outcome<Result> = { status: 'done'; result: Result } | { status: 'rejected'; reason: string };

export function rejected(reason: string): Outcome<never> {
  return { status: 'rejected', reason };
}
