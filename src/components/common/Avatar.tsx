import { Image, StyleSheet, View } from 'react-native';

import type { RiderReference } from '../../lib/api.gen';
import { radii } from '../../styles';
import { getAvatarColor } from '../../styles/avatarColors';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_INITIAL_COUNT = 2;

interface AvatarProps {
  /** Absent for a deleted account. */
  rider?: Pick<RiderReference, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function Avatar({ rider, size = 40 }: AvatarProps) {
  const displayName = rider?.displayName ?? '';
  const initials = getInitials(displayName);
  const backgroundColor = getAvatarColor(displayName);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          variant="heading"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color="onFill" />
      )}
      {rider?.avatarUrl ? (
        <Image source={{ uri: rider.avatarUrl }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/, MAX_INITIAL_COUNT);
  // Array.from splits by code point, so a leading emoji stays whole.
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
