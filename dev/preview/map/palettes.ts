export interface Palette {
  land: string;
  wood: string;
  water: string;
  road: string;
  roadCasing: string;
  trail: string;
  label: string;
  labelHalo: string;
  reliefOpacity: number;
}

export const LIGHT_PALETTE: Palette = {
  land: '#F1F2EA',
  wood: '#D5EAD2',
  water: '#B4D6EA',
  road: '#FFFFFF',
  roadCasing: '#C9CCC3',
  trail: '#FFFFFFB0',
  label: '#434B54',
  labelHalo: '#FFFFFF',
  reliefOpacity: 0.26,
};

export const DARK_PALETTE: Palette = {
  land: '#283036',
  wood: '#21342D',
  water: '#2B4A5E',
  road: '#4A555E',
  roadCasing: '#1B2125',
  trail: '#4A555EB0',
  label: '#D5DBDF',
  labelHalo: '#161B1F',
  reliefOpacity: 0.4,
};

/** The preview has no imagery, only its colours. */
export const SATELLITE_PALETTE: Palette = {
  land: '#85825F',
  wood: '#38522F',
  water: '#2C4C5C',
  road: '#B9B4A6',
  roadCasing: '#4B4A3F',
  trail: '#B5A583B0',
  label: '#FFFFFF',
  labelHalo: '#1D2419',
  reliefOpacity: 0.6,
};
