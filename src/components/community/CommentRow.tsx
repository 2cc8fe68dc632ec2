import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRiderName } from '../../hooks/useRiders';
import { NO_BREAK_SPACE } from '../../i18n/quantities';
import type { Comment } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Avatar, IconButton, Row, Text, Touchable } from '../common';

const AVATAR_SIZE = 32;

interface CommentRowProps extends PropsWithChildren<Pick<Comment, 'author' | 'text'>> {
  /** Follows the author's name; usually the comment's age. */
  caption?: string;
  onOpenMenu?: () => void;
  testID?: string;
}

export function CommentRow({
  author,
  text,
  caption,
  onOpenMenu,
  testID,
  children,
}: CommentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useRiderName(author);
  // No-break spaces make the caption wrap as a whole.
  const captionSuffix = caption && ` · ${caption.replaceAll(' ', NO_BREAK_SPACE)}`;

  return (
    <View testID={testID}>
      <Row gap="xs">
        <Touchable
          disabled={!author}
          onPress={author && (() => navigation.navigate('Rider', { riderId: author.id }))}
          style={styles.author}
        >
          <Avatar rider={author} size={AVATAR_SIZE} />
          <Text variant="bodyStrong" color={author ? 'text' : 'textMuted'} style={styles.name}>
            {name}
            {captionSuffix ? (
              <Text variant="caption" color="textMuted">
                {captionSuffix}
              </Text>
            ) : null}
          </Text>
        </Touchable>
        {onOpenMenu && (
          <IconButton
            icon="dots-horizontal"
            color="textMuted"
            label={t('actions.more')}
            accessibilityHint={name}
            onPress={onOpenMenu}
            style={styles.menuButton}
            testID="comment-menu"
          />
        )}
      </Row>
      <View style={styles.body}>
        {text ? <Text selectable>{text}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A deleted account's name is muted, not faded, so that it stays legible.
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, opacity: 1 },
  name: { flexShrink: 1, paddingVertical: spacing.sm },
  menuButton: { marginRight: -spacing.sm },
  body: { gap: spacing.xs, marginTop: -spacing.sm, marginLeft: AVATAR_SIZE + spacing.md },
});
