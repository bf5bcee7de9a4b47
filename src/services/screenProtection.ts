import type { ScreenPrivacyService } from './security';

/** Longer than the fade-out of an overlay, which stays on screen after it unmounts. */
const RELEASE_DELAY_MS = 500;

const referenceCounts = new WeakMap<ScreenPrivacyService, number>();

function addToReferenceCount(screenPrivacy: ScreenPrivacyService, delta: number): number {
  const count = (referenceCounts.get(screenPrivacy) ?? 0) + delta;
  referenceCounts.set(screenPrivacy, count);
  return count;
}

/**
 * Enables screen protection and resolves to the function that releases it. References are counted,
 * so a delayed release never disables protection that a later call has acquired.
 */
export async function acquireScreenProtection(
  screenPrivacy: ScreenPrivacyService,
): Promise<() => void> {
  function releaseReference(): void {
    if (addToReferenceCount(screenPrivacy, -1) > 0) return;
    // A failure leaves screenshots blocked until the next launch, which exposes nothing.
    screenPrivacy.disableProtection().catch(() => undefined);
  }

  addToReferenceCount(screenPrivacy, 1);
  try {
    await screenPrivacy.enableProtection();
  } catch (error) {
    releaseReference();
    throw error;
  }
  return () => setTimeout(releaseReference, RELEASE_DELAY_MS);
}
