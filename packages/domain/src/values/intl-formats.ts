import { getPortableTimeZone } from './time-zone.ts';

const MAX_FORMAT_COUNT = 200;

// Creating a format takes far longer than using one, and a list uses the same few for every row.
function memoizeFormat<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
): (locale: string, options: Options) => Format {
  const formats = new Map<string, Format>();
  return (locale, options) => {
    const key = JSON.stringify([locale, options]);
    const format = formats.get(key) ?? createFormat(locale, options);
    if (formats.size < MAX_FORMAT_COUNT) {
      formats.set(key, format);
    }
    return format;
  };
}

export const getNumberFormat = memoizeFormat(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const getDateFormat = memoizeFormat(
  (locale, options: Intl.DateTimeFormatOptions & { timeZone: string }) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: getPortableTimeZone(options.timeZone) }),
);
