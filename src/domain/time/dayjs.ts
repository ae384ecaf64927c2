// The ES module build is the one that patches/dayjs+1.12.1.patch corrects for Hermes.
import dayjs from 'dayjs/esm';
import timezone from 'dayjs/esm/plugin/timezone';
import utc from 'dayjs/esm/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

export { dayjs };
