import type { Language, Units } from '../lib/api.gen';
import { i18n } from '.';
import { LOCALE_TAGS } from './languages';

const METRES_PER_KILOMETRE = 1000;
const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const MILLIMETRES_PER_INCH = 25.4;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** From this many metres or feet, a distance is given in kilometres or miles. */
const SHORT_DISTANCE_LIMIT = 1000;

export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

/** `size` is in the API's unit: metres, km/h or millimetres. */
interface Unit {
  symbol: string;
  size: number;
  fractionDigits: number;
}

type Dimension = 'distance' | 'elevation' | 'speed' | 'precipitation';

const UNITS_BY_SYSTEM: Record<Units, Record<Dimension, Unit>> = {
  metric: {
    distance: { symbol: 'km', size: METRES_PER_KILOMETRE, fractionDigits: 1 },
    elevation: { symbol: 'm', size: 1, fractionDigits: 0 },
    speed: { symbol: 'km/h', size: 1, fractionDigits: 0 },
    precipitation: { symbol: 'mm', size: 1, fractionDigits: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', size: METRES_PER_MILE, fractionDigits: 1 },
    elevation: { symbol: 'ft', size: METRES_PER_FOOT, fractionDigits: 0 },
    speed: { symbol: 'mph', size: METRES_PER_MILE / METRES_PER_KILOMETRE, fractionDigits: 0 },
    precipitation: { symbol: 'in', size: MILLIMETRES_PER_INCH, fractionDigits: 2 },
  },
};

/** A number and its unit. A duration has up to two parts; any other quantity has one. */
export interface QuantityPart {
  value: string;
  unit: string;
}

interface SignOptions {
  /** Marks a difference: a value that is not negative gets a plus sign. */
  isSigned?: boolean;
}

interface NumberOptions extends SignOptions {
  fractionDigits?: number;
}

type PartsGetter = (value: number, options?: SignOptions) => QuantityPart[];

export function createQuantityFormatter(language: Language, unitSystem: Units) {
  const t = i18n.getFixedT(language, 'common');
  const units = UNITS_BY_SYSTEM[unitSystem];
  const formatNumber = createNumberFormatter(language);

  function createPartsGetter({ symbol, size, fractionDigits }: Unit): PartsGetter {
    return (value, options) => [
      { value: formatNumber(value / size, { ...options, fractionDigits }), unit: symbol },
    ];
  }

  const getElevationParts = createPartsGetter(units.elevation);
  const getLongDistanceParts = createPartsGetter(units.distance);
  const getSpeedParts = createPartsGetter(units.speed);

  const getDistanceParts: PartsGetter = (distanceM, options) =>
    Math.round(Math.abs(distanceM) / units.elevation.size) < SHORT_DISTANCE_LIMIT
      ? getElevationParts(distanceM, options)
      : getLongDistanceParts(distanceM, options);

  const getPrecipitationParts: PartsGetter = precipitationMm =>
    precipitationMm === 0
      ? [{ value: '0', unit: units.precipitation.symbol }]
      : createPartsGetter(units.precipitation)(precipitationMm);

  const convertTemperature = (temperatureC: number) =>
    unitSystem === 'metric' ? temperatureC : (temperatureC * 9) / 5 + 32;

  const getTemperatureParts: PartsGetter = temperatureC => [
    {
      value: formatNumber(convertTemperature(temperatureC)),
      unit: unitSystem === 'metric' ? '°C' : '°F',
    },
  ];

  const getDurationParts: PartsGetter = (durationS, options) => {
    const totalMinutes = Math.round(durationS / SECONDS_PER_MINUTE);
    const hours = Math.trunc(totalMinutes / MINUTES_PER_HOUR);
    if (hours === 0) {
      return [{ value: formatNumber(totalMinutes, options), unit: 'min' }];
    }
    const minutes = Math.abs(totalMinutes % MINUTES_PER_HOUR);
    return [
      { value: formatNumber(hours, options), unit: 'h' },
      { value: String(minutes).padStart(2, '0'), unit: 'min' },
    ];
  };

  return {
    /** Symbols and sizes of the rider's units, for chart axes and sliders. */
    units,
    getDistanceParts,
    getElevationParts,
    getSpeedParts,
    getPrecipitationParts,
    getTemperatureParts,
    getDurationParts,
    convertTemperature,
    formatNumber,
    formatDistance: createTextFormatter(getDistanceParts),
    formatElevation: createTextFormatter(getElevationParts),
    formatSpeed: createTextFormatter(getSpeedParts),
    formatPrecipitation: createTextFormatter(getPrecipitationParts),
    formatTemperature: createTextFormatter(getTemperatureParts),
    formatDuration: createTextFormatter(getDurationParts),
    /** A temperature without its scale: `11°`. */
    formatDegrees: (temperatureC: number) => `${formatNumber(convertTemperature(temperatureC))}°`,
    /** A position along the track: `km 4.2` or `mile 2.6`, as in the server's texts. */
    formatPosition: (distanceM: number) =>
      getLongDistanceParts(distanceM)
        .map(({ value }) => t(`positionUnit.${unitSystem}`) + NO_BREAK_SPACE + value)
        .join(''),
    /** `price` is in major units of the ISO 4217 `currency`. */
    formatPrice: (price: number, currency: string) =>
      new Intl.NumberFormat(LOCALE_TAGS[language], { style: 'currency', currency }).format(price),
    /** `percent` is on a scale of 100. */
    formatPercent: (percent: number, options?: NumberOptions) =>
      `${formatNumber(percent, options)}${language === 'en' ? '' : NO_BREAK_SPACE}%`,
  };
}

function createNumberFormatter(language: Language) {
  // Constructing an Intl format is slow on Hermes.
  const formatByFractionDigits: Record<number, Intl.NumberFormat> = {};

  return (value: number, { fractionDigits = 0, isSigned = false }: NumberOptions = {}): string => {
    const format = (formatByFractionDigits[fractionDigits] ??= new Intl.NumberFormat(
      LOCALE_TAGS[language],
      { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits },
    ));
    // The sign follows the rounded value, so that −0.2 is not written as −0.
    const roundedValue = Number(value.toFixed(fractionDigits));
    const magnitude = format.format(Math.abs(roundedValue));
    if (roundedValue < 0) {
      return MINUS_SIGN + magnitude;
    }
    return isSigned ? `+${magnitude}` : magnitude;
  };
}

function createTextFormatter(getParts: PartsGetter) {
  return (quantity: number, options?: SignOptions): string =>
    getParts(quantity, options)
      .flatMap(({ value, unit }) => [value, unit])
      .join(NO_BREAK_SPACE);
}
