import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestSignInCode } from '../../hooks/useAuth';
import { useCountdown } from '../../hooks/useCountdown';
import { showToast } from '../../stores/toast';
import { sizes } from '../../styles';
import { Button, IconText, Row } from '../common';

const RESEND_DELAY_S = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: Error) => void;
}

export function ResendCodeButton({ email, onSent, onError }: ResendCodeButtonProps) {
  const { t } = useTranslation('auth');
  const codeRequest = useRequestSignInCode();
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);

  function confirmSentCode() {
    restartCountdown();
    showToast({ message: t('code.resent') });
    onSent();
  }

  return (
    <Row style={styles.row}>
      {remainingS > 0 ? (
        <IconText icon="timer-sand">{t('code.resendIn', { seconds: remainingS })}</IconText>
      ) : (
        <Button
          variant="link"
          icon="refresh"
          label={t('code.resend')}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email, { onSuccess: confirmSentCode, onError })}
          testID="resend-code-button"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
