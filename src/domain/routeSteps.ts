const STEP_NUMBER = /^(\d+)[.)]\s+/;

/** One step per non-blank line. A typed numbering of 1 to n is removed, since views add their own. */
export function splitRouteSteps(steps: string): string[] {
  const lines = steps
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  const isNumbered = lines.every((line, index) => STEP_NUMBER.exec(line)?.[1] === `${index + 1}`);
  return isNumbered ? lines.map((line) => line.replace(STEP_NUMBER, '')) : lines;
}
