import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconText } from './IconText';
import { Text } from './Text';

interface FieldMessageProps {
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);

  if (error) {
    return (
      <IconText role="alert" icon="alert-circle-outline" color="danger" testID="field-error">
        {error}
      </IconText>
    );
  }
  return hint ? (
    <Text variant="secondary" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
