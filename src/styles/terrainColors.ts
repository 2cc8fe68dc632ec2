/** The palettes of the Welcome artwork. */
export const terrainColors = {
  light: {
    land: '#F0F1E7',
    woods: '#CFE7C8',
    highlands: '#F8F6F0',
    shadow: 'rgba(52, 72, 62, 0.055)',
    highlight: 'rgba(255, 255, 255, 0.2)',
    contour: 'rgba(104, 112, 78, 0.26)',
    water: '#9CCDE8',
    road: '#FFFFFF',
    building: '#C9C5BA',
  },
  dark: {
    land: '#232C30',
    woods: '#1E382F',
    highlands: '#313B40',
    shadow: 'rgba(0, 0, 0, 0.11)',
    highlight: 'rgba(190, 255, 240, 0.03)',
    contour: 'rgba(150, 205, 192, 0.17)',
    water: '#2C5B74',
    road: '#59656D',
    building: '#465158',
  },
} as const;
