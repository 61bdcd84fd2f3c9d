import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LifterName } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { spacing } from '../../../constants/theme';
import { usePartnerLink } from '../hooks/usePartnerLink';

interface AnswerButtonsProps {
  sender: LifterName;
  size: 'small' | 'large';
}

export function AnswerButtons({ sender, size }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { pendingAction, runAction } = usePartnerLink(sender);
  return (
    <View style={styles.buttons}>
      {(['decline', 'accept'] as const).map((action) => (
        <Button
          key={action}
          label={t(`partners.link.${action}`)}
          variant={action === 'accept' ? 'primary' : 'secondary'}
          size={size}
          isLoading={pendingAction === action}
          isDisabled={pendingAction !== null}
          onPress={() => runAction(action)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
