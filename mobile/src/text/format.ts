import dayjs from 'dayjs';
import { t } from 'i18next';

export function formatKilometres(distanceM: number): string {
  return t('common.kilometres', { kilometres: Math.max(0.1, distanceM / 1000).toFixed(1) });
}

/** Rounded to 5 m, which is finer than a phone's position, and in kilometres from 1 km. */
export function formatDistance(distanceM: number): string {
  const metres = Math.round(distanceM / 5) * 5;
  return metres < 1000 ? t('common.metres', { metres }) : formatKilometres(distanceM);
}

export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return t(hours === 0 ? 'common.minutes' : 'common.hoursAndMinutes', { hours, minutes });
}

export function formatDate(date: string | number): string {
  return dayjs(date).format('D MMM YYYY');
}
