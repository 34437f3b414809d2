const DEFAULTS = { regionCode: 'GB', timeZone: 'Europe/London', uses24hourClock: true };

/** The simulated phone's regional settings. A test may change them. */
export const localization = { ...DEFAULTS };

export function resetLocalization() {
  Object.assign(localization, DEFAULTS);
}

export const getCalendars = () => [localization];
export const useCalendars = getCalendars;
export const useLocales = getCalendars;
