import type { ReactElement } from 'react';

import { buildTelUrl, formatPhone } from '@/domain/phone';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/services/toasts';

import { IconButton } from '../ui/IconButton';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { foreground, background } = useDesignTokens().colors.tints.green;
  const services = useServices();

  async function openDialer(): Promise<void> {
    try {
      await services.phone.openDialer(buildTelUrl(phone));
    } catch (error) {
      showErrorToast(
        error,
        `The call could not be started. You can dial ${formatPhone(phone)} on any phone.`,
      );
    }
  }

  return (
    <IconButton
      icon="phone"
      label={`Call ${name}`}
      color={foreground}
      backgroundColor={background}
      onPress={openDialer}
    />
  );
}
