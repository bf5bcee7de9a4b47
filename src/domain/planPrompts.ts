const PLAN_PROMPTS = [
  'Where we meet',
  'Who does what',
  'Utility shutoffs',
  'Who we check on',
  'Children and pets',
  'Where we can stay',
] as const;

export type PlanPrompt = (typeof PLAN_PROMPTS)[number];

export function listUnusedPrompts(body: string): PlanPrompt[] {
  return PLAN_PROMPTS.filter((prompt) => !body.includes(`${prompt}:`));
}

/** Appends `prompt` as a heading, followed by an empty line for the answer. */
export function appendPrompt(body: string, prompt: PlanPrompt): string {
  const existingText = body.trimEnd();
  return existingText ? `${existingText}\n\n${prompt}:\n` : `${prompt}:\n`;
}
