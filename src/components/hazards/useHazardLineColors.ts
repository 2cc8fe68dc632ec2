import { useTheme } from '../../styles';

/** The pins' own colours on a light map or chart, and their lighter variants on a dark one. */
export function useHazardLineColors() {
  const { isDark, hazardColors, hazardTextColors } = useTheme();
  return isDark ? hazardTextColors : hazardColors;
}
