import type { ReactElement } from 'react';

import { useDesignTokens } from '@/hooks/useDesignTokens';

import { Typography } from '../ui/Typography';

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  const { colors } = useDesignTokens();
  if (!message) return null;

  return (
    <Typography role="alert" aria-live="polite" variant="caption" color={colors.danger}>
      {message}
    </Typography>
  );
}
