import { execFileSync } from 'node:child_process';

/**
 * Evaluates `expression` with the exports of the date modules in scope. It runs in a child process,
 * because Jest cannot change the time zone of its own.
 */
export function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `
    const { toCalendarDate } = require('./src/domain/calendarDate');
    const { getDaysSince } = require('./src/domain/due');
    JSON.stringify(${expression});
  `;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;

  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], options),
  );
}
