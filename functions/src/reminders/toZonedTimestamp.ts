import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { TimeConverter } from '@/domain/fixtures';
import { resolveTimeZone } from '@/domain/pitchTime';

dayjs.extend(utc);
dayjs.extend(timezone);

export const toZonedTimestamp: TimeConverter = (calendarDate, timeOfDay, timeZone) =>
  dayjs.tz(`${calendarDate}T${timeOfDay}`, resolveTimeZone(timeZone)).valueOf();
