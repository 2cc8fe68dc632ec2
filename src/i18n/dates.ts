import dayjs from 'dayjs';
import 'dayjs/locale/ca';
import 'dayjs/locale/es';
import relativeTime from 'dayjs/plugin/relativeTime';

import type { Language } from '../lib/api.gen';
import { i18n } from '.';
import { LOCALE_TAGS } from './languages';
import { NO_BREAK_SPACE } from './quantities';

dayjs.extend(relativeTime);

/** An ISO time, a calendar date (`2027-05-06`), epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

/** Every result is in the phone's time zone. */
export function createDateFormatter(language: Language) {
  const t = i18n.getFixedT(language, 'common');

  function createFormat(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(LOCALE_TAGS[language], options);
    return (date: DateInput) => format.format(dayjs(date).toDate());
  }

  const formatDayAndMonth = createFormat({ day: 'numeric', month: 'short' });
  const formatDateWithYear = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekday = createFormat({ weekday: 'short' });

  const formatTime = (date: DateInput) => dayjs(date).format('HH:mm');
  const formatWeekdayTime = (date: DateInput) => `${formatWeekday(date)} ${formatTime(date)}`;

  function formatDate(date: DateInput): string {
    const text = dayjs().isSame(date, 'year') ? formatDayAndMonth(date) : formatDateWithYear(date);
    // The day stays on its month's line.
    return text.replace(' ', NO_BREAK_SPACE);
  }

  function formatDay(date: DateInput): string {
    switch (dayjs(date).startOf('day').diff(dayjs().startOf('day'), 'day')) {
      case -1:
        return t('time.yesterday');
      case 0:
        return t('time.today');
      case 1:
        return t('time.tomorrow');
      default:
        return formatDate(date);
    }
  }

  return {
    /** `08:52` */
    formatTime,
    /** `6 May`, with the year when it is not the current one. */
    formatDate,
    /** `Yesterday`, `Today`, `Tomorrow`, else the date. Capitalised, so not for mid-sentence use. */
    formatDay,
    /** `Sat` */
    formatWeekday,
    /** `Saturday 8 May` */
    formatLongDate: createFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** `Sat 08:00` */
    formatWeekdayTime,
    /** `10:01`, with the weekday when `passAt` is on another day than `startAt`. */
    formatPassTime: (passAt: DateInput, startAt: DateInput) =>
      dayjs(passAt).isSame(startAt, 'day') ? formatTime(passAt) : formatWeekdayTime(passAt),
    /** `Today, 08:52` or `6 May, 08:52` */
    formatDayTime: (date: DateInput) => `${formatDay(date)}, ${formatTime(date)}`,
    /** `4 minutes ago`. Within a minute either way it is `just now`, which absorbs clock skew. */
    formatRelativeTime: (date: DateInput): string =>
      dayjs().diff(date, 'minute') === 0
        ? t('time.justNow')
        : dayjs(date).locale(language).fromNow(),
  };
}
